import NetInfo from '@react-native-community/netinfo';

// The library would otherwise probe a Google address. Whether our own server
// answers is learnt from the app's requests.
NetInfo.configure({reachabilityShouldRun: () => false});

// An unknown state counts as connected, so that requests are still tried.
export const watchConnection = (onChange) =>
  NetInfo.addEventListener(({isConnected}) => onChange(isConnected !== false));
