import {Linking} from 'react-native';

// Resolves to false when no app takes the link, as on a tablet with no dialler.
export const openLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
