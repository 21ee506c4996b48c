import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../testing/render';
import {server} from '../../../testing/server';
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
