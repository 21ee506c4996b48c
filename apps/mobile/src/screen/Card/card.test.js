import {act, screen, waitFor} from '@testing-library/react-native';
import {display} from 'expo-brightness';
import {Linking} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {expectText, press, renderApp} from '../../../testing/render';
import {CARD, server} from '../../../testing/server';
import {lightColors} from '../../assets/styles/variables/colors';
import {queryClient} from '../../services/queries';
import {ROUTES} from '../../variables/routes';

const brightness = () => display.window ?? display.system;

test('the card is one tap from Home, and is bright only while it is open', async () => {
  await renderApp();
  await press(/Member card/);
  for (const text of [
    CARD.name,
    '7001 0002 0003 0004',
    'Essencial',
    '31/12/2099',
    /^Last checked 06\/01\/2027/,
  ]) {
    await expectText(text);
  }
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(CARD.cardNumber);
  expect(brightness()).toBe(1);
  await press('Back');
  await waitFor(() => expect(brightness()).toBe(0.4));
});

test.each([
  ['Inactive', {status: 'suspended'}],
  ['Expired', {cardValidUntil: '2020-01-31'}],
])('"%s" is shown in red', async (label, changes) => {
  server.on('GET /api/card', {...CARD, ...changes});
  await renderApp({route: ROUTES.CARD});
  expect(await screen.findByText(label)).toHaveStyle({
    color: lightColors.danger,
  });
});

test('a card that was never fetched says why, and loads once the server answers', async () => {
  server.on('GET /api/card', new Error('Bad gateway'));
  await renderApp({route: ROUTES.CARD});
  await screen.findByRole('button', {name: 'Try again'});
  server.on('GET /api/card', CARD);
  await act(() => queryClient.refetchQueries({queryKey: ['config']}));
  await expectText('7001 0002 0003 0004');
  expect(screen.queryByText('Network unavailable')).toBeNull();
});

describe('Call', () => {
  beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

  test('dials the configured number after the server has gone', async () => {
    await renderApp();
    server.reachable = false;
    await act(() => queryClient.invalidateQueries());
    await expectText('Network unavailable');
    await press('Call');
    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('tel:08005550100'),
    );
  });

  test('is blocked for an inactive member, who is given the emergency numbers', async () => {
    await renderApp({member: {status: 'suspended'}});
    await press('Call');
    await expectText('Membership inactive');
    await expectText('SAMU 192');
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});
