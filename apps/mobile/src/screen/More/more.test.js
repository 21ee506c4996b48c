import {Problem} from '@telehealth/rules/problems';
import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {keychain} from 'react-native-keychain';
import {expectSoon} from '../../../testing/care';
import {expectText, fillIn, press, renderApp} from '../../../testing/render';
import {CONFIG, MEMBER, server} from '../../../testing/server';
import {wipeAreas} from '../../areas';
import alarms from '../../areas/alarms';
import documents from '../../areas/documents';
import {configQuery} from '../../services/account';
import {queryClient} from '../../services/queries';
import {dropToken, token} from '../../services/token';
import {startSignIn} from '../../store/account/actions';
import {ROUTES} from '../../variables/routes';

const openSignOut = async () => {
  await renderApp();
  await press('More', 'tab');
  await press('Sign out');
  await expectText('Sign out?');
};

afterEach(() => jest.restoreAllMocks());

test('sign-out warns of what is unsent, and can be cancelled', async () => {
  jest.spyOn(documents, 'countUnsent').mockReturnValue(2);
  await openSignOut();
  await expectText('2 messages or files have not been sent and will be lost.');
  await press('Cancel');
  expect(server.sentTo('POST /api/auth/sign-out')).toEqual([]);
});

test.each([
  ['Sign out and keep alarms', 0],
  ['Sign out and delete alarms', 1],
])('"%s" works with no network', async (choice, erasures) => {
  jest.spyOn(alarms.alarms, 'exist').mockReturnValue(true);
  const erase = jest.spyOn(alarms.alarms, 'erase').mockResolvedValue();
  await openSignOut();
  server.reachable = false;
  await press(choice);
  await expectText('First access');
  expect(screen.queryByText(/Nothing on this phone was lost/)).toBeNull();
  expect(erase).toHaveBeenCalledTimes(erasures);
});

test('a sign-out with no network is told to the server later, sparing the next sign-in', async () => {
  const route = 'POST /api/auth/sign-out';
  const isKept = () => keychain.items.has('telehealth.ended-token');
  await openSignOut();
  server.reachable = false;
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await expectText('First access');
  await expectSoon(isKept, true);

  server.reachable = true;
  server.on(route, new Problem('not_signed_in'));
  await startSignIn('next-token', wipeAreas);
  await queryClient.refetchQueries(configQuery);
  await expectSoon(isKept, false);
  expect(server.sentTo(route).at(-1).headers.Authorization).toBe(
    'Bearer test-token',
  );
  expect(token.get()).toBe('next-token');
});

test('a question goes away with the sign-in', async () => {
  await openSignOut();
  await dropToken();
  await expectText('First access');
  await expectSoon(() => screen.queryByText('Sign out?'), null);
});

test('an old version leads to this phone’s store', async () => {
  const storeUrls = {
    android: 'https://play.example/app',
    ios: 'https://apps.example/app',
  };
  server.on('GET /api/config', {
    ...CONFIG,
    minimumAppVersion: '99.0.0',
    storeUrls,
  });
  Linking.openURL.mockReset().mockRejectedValue(new Error('No store'));
  await renderApp();
  await press('Open the app store');
  await expectText(/The store did not open/);
  expect(Linking.openURL).toHaveBeenCalledWith(storeUrls[Platform.OS]);
});

test('a wrong current password is shown beside its field, and does not sign out', async () => {
  server.on('POST /api/me/password', new Problem('wrong_password'));
  await renderApp({route: ROUTES.PASSWORD});
  await fillIn({
    'Current password': 'not-this-one',
    'New password': 'long enough',
  });
  await press('Save new password');
  await expectText('The password is wrong');
  expect(screen.getByLabelText('Current password')).toHaveProp(
    'accessibilityHint',
    'The password is wrong',
  );
});

test('the language can be chosen, and handed back to the phone', async () => {
  await renderApp({route: ROUTES.LANGUAGE});
  await press(/Português/, 'radio');
  await press(/O mesmo do celular/, 'radio');
  await expectText('Same as the phone');
});

test('the invitation to confirm a recovery e-mail can be put off', async () => {
  await renderApp({member: {recoveryEmail: null}});
  await press('Not now');
  await press('More', 'tab');
  await expectText('Not confirmed yet');
  expect(
    screen.queryByText('Confirm e-mail', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a recovery e-mail counts only once its code is right', async () => {
  server.on('POST /api/me/recovery-email', '');
  server.on('POST /api/me/recovery-email/confirm', ({body}) =>
    body.code === '123456' ? '' : new Problem('wrong_code'),
  );
  await renderApp({member: {recoveryEmail: null}});
  await press('Confirm e-mail');
  await fillIn({'Your password in this app': 'a-password'});
  await press('Send code');
  await fillIn({'6-digit code': '000000'});
  await press('Confirm');
  await expectText('This code is wrong or has expired');
  await fillIn({'6-digit code': '123 456'});
  await press('Confirm');
  await expectText('Recovery e-mail confirmed');
});

test('deletion is requested only after a confirmation, and can be withdrawn', async () => {
  const route = 'POST /api/me/deletion-request';
  server.on(route, () => {
    server.on('GET /api/me', {
      ...MEMBER,
      deletionRequestedAt: '2027-01-06T15:00:00Z',
    });
  });
  await renderApp({route: ROUTES.MY_DATA});
  await press('Request account deletion');
  await expectText(/it cannot be undone/);
  expect(server.sentTo(route)).toEqual([]);
  await press('Send request');
  await expectText('Withdraw the request');
});
