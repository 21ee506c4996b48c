import {screen} from '@testing-library/react-native';
import {expectText, press, renderApp} from '../../../testing/render';
import {server} from '../../../testing/server';
import {socket} from '../../services/socket';
import {ROUTES} from '../../variables/routes';

test.each([
  [
    {limited: true, totalSavedCents: null},
    'Confirm your identity to see your purchases',
  ],
  [{limited: false, totalSavedCents: 0}, 'No purchases yet'],
])('an empty history says why it is empty (%j)', async (answer, text) => {
  server.on('GET /api/purchases', {items: [], nextOffset: null, ...answer});
  await renderApp({route: ROUTES.PURCHASES});
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Total saved')).toBeNull();
});

test('an unconfirmed member is led to Care, where the video call starts', async () => {
  server.on('GET /api/purchases', {items: [], limited: true});
  await renderApp({route: ROUTES.PURCHASES});
  await press('Go to Care');
  await expectText('SAMU 192');
});

test('what changed while the phone was away appears when it reconnects', async () => {
  const answer = {items: [], nextOffset: null};
  server.on('GET /api/purchases', {...answer, totalSavedCents: 1500});
  await renderApp({route: ROUTES.TABS, params: {screen: ROUTES.BENEFITS}});
  await screen.findByText('R$ 15,00 saved so far');
  socket.markOffline();
  server.on('GET /api/purchases', {...answer, totalSavedCents: 2500});
  socket.goOnline();
  expect(await screen.findByText('R$ 25,00 saved so far')).toBeOnTheScreen();
});
