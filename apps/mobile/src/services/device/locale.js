import {getLocales, getTimeZone} from 'react-native-localize';

export const preferredLanguages = () =>
  getLocales().map(({languageCode}) => languageCode);

// Hermes keeps the zone it started in; this is the phone's zone right now.
export const currentTimeZone = () => getTimeZone();
