import {Platform} from 'react-native';

// Android sets an override on the app's window; iOS sets the screen itself.
export const display = {system: 0.4, window: null, broken: false};

export const getBrightnessAsync = async () => display.window ?? display.system;

export const setBrightnessAsync = async (level) => {
  if (display.broken || Number.isNaN(Number(level))) {
    throw new Error('The current activity is no longer available');
  }
  display[Platform.OS === 'android' ? 'window' : 'system'] = level;
};

export const restoreSystemBrightnessAsync = async () => {
  if (Platform.OS === 'android') {
    display.window = null;
  }
};
