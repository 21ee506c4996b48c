import {Problem} from '@telehealth/rules/problems';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {expectText, fillIn, press, renderApp} from '../../../testing/render';
import {CONFIG, server} from '../../../testing/server';
import {queryClient} from '../../services/queries';
import {ROUTES} from '../../variables/routes';

const SIGN_IN = 'POST /api/auth/sign-in';
const FIRST_ACCESS = 'POST /api/auth/first-access';

const trySignIn = async (login = '529.982.247-25') => {
  await fillIn({'CPF or e-mail': login, Password: 'a-password'});
  await press('Sign in');
};

test.each([
  [' 529.982.247-25 ', '52998224725'],
  [' Member@Example.COM', 'member@example.com'],
])('"%s" signs in and opens Home', async (typed, login) => {
  await renderApp({member: null});
  await trySignIn(typed);
  await expectText('Hello, Maria');
  expect(server.sentTo(SIGN_IN)[0].body).toEqual({
    login,
    password: 'a-password',
  });
});

test('a mistyped CPF is refused beside its field, with no request', async () => {
  await renderApp({member: null});
  await trySignIn('529.982.247-26');
  await expectText('Enter a valid CPF or e-mail address');
  expect(server.sentTo(SIGN_IN)).toEqual([]);
});

test.each([
  [new Problem('wrong_credentials'), 'The sign-in or password is wrong'],
  [
    new Problem('too_many_attempts', {details: {minutes: 7}}),
    'Too many attempts. Try again in 7 min.',
  ],
  [new Problem('totp_required'), /^This app is for members/],
  [new Error('Bad gateway'), 'Network unavailable'],
])(
  'refusal %# is explained, and what was typed stays',
  async (refusal, message) => {
    server.on(SIGN_IN, refusal);
    await renderApp({member: null});
    await trySignIn();
    await expectText(message);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('a-password');
  },
);

test('a staff login is turned away, and its token revoked', async () => {
  server.on('GET /api/me', {role: 'nurse'});
  await renderApp({member: null});
  await trySignIn('nurse@example.com');
  await expectText(/^This app is for members/);
  expect(
    server.sentTo('POST /api/auth/sign-out')[0].headers.Authorization,
  ).toBe('Bearer test-token');
});

test('first access masks what is typed, and is sent once however often it is pressed', async () => {
  let answer;
  server.on(FIRST_ACCESS, () => new Promise((resolve) => (answer = resolve)));
  await renderApp({member: null, route: ROUTES.FIRST_ACCESS});
  await fillIn({
    CPF: '11144477735',
    'Birth date': '10051990',
    'New password': 'long enough',
  });
  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('111.444.777-35');
  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('10/05/1990');
  await press('Create password');
  await press('Create password');
  await waitFor(() => answer({token: 'new-token'}));
  await expectText('Hello, Maria');
  expect(server.sentTo(FIRST_ACCESS).map(({body}) => body)).toEqual([
    {cpf: '11144477735', birthDate: '1990-05-10', password: 'long enough'},
  ]);
});

test('the emergency numbers can be dialled with no server', async () => {
  server.reachable = false;
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No dialler'));
  await renderApp({member: null});
  await press(/SAMU 192/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:192');
  await press(/CVV 188/);
  await expectText('Dial 188 from a phone.');
});

test('a revoked token leads back to Sign-in, which says that nothing was lost', async () => {
  await renderApp({route: ROUTES.PROFILE});
  server.on('GET /api/me', new Problem('not_signed_in'));
  await act(() => queryClient.invalidateQueries());
  await expectText(/Nothing on this phone was lost/);
});

test('a version that is too old asks for an update, and still shows the card', async () => {
  server.on('GET /api/config', {...CONFIG, minimumAppVersion: '99.0.0'});
  await renderApp();
  await expectText('Update the app');
  expect(screen.queryByRole('tab')).toBeNull();
  await press(/Member card/);
  await expectText('7001 0002 0003 0004');
});

test('a forgotten password is reset for the login typed on Sign-in', async () => {
  server.on('POST /api/auth/forgot-password', '');
  server.on('POST /api/auth/reset-password', {token: 'new-token'});
  await renderApp({member: null});
  await fillIn({'CPF or e-mail': '529.982.247-25'});
  await press('Forgot password');
  await press('Send code');
  await fillIn({'6-digit code': '123456', 'New password': 'long enough'});
  await press('Save password and sign in');
  await expectText('Hello, Maria');
  expect(server.sentTo('POST /api/auth/reset-password')[0].body).toEqual({
    login: '52998224725',
    code: '123456',
    password: 'long enough',
  });
});
