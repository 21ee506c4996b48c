import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';

// Android brightens only the app's window, and can hand control back. iOS
// changes the whole screen, so the earlier level has to be put back.
const rememberLevel = async () => {
  if (Platform.OS === 'android') {
    return Brightness.restoreSystemBrightnessAsync;
  }
  const level = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(level);
};

// One change at a time, or a quick return would remember the raised level.
// A failure is dropped: the card is still readable at any brightness.
let turn = Promise.resolve();
const inTurn = (change) => {
  turn = turn.then(change).catch(() => {});
};

// Returns the function that restores the brightness.
export const raiseBrightness = () => {
  let restore;
  inTurn(async () => {
    restore = await rememberLevel();
    await Brightness.setBrightnessAsync(1);
  });
  return () => inTurn(() => restore?.());
};
