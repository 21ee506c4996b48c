import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../testing/render';

test('the card is one tap from Home', async () => {
  await renderApp();
  fireEvent.press(await screen.findByText('Member card'));
  expect(await screen.findByText('7001 0002 0003 0004')).toBeOnTheScreen();
});
