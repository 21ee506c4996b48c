import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings as openAppSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;

const SYSTEM_PERMISSIONS = {
  android: {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    // Android 12 wants both asked together, and the member may grant only one.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: {
    camera: [IOS.CAMERA],
    microphone: [IOS.MICROPHONE],
    location: [IOS.LOCATION_WHEN_IN_USE],
  },
};

const anyGranted = async (ask, name) =>
  Object.values(await ask(SYSTEM_PERMISSIONS[Platform.OS][name])).includes(
    RESULTS.GRANTED,
  );

export const hasPermission = (name) => anyGranted(checkMultiple, name);

// Resolves false without a dialog once the system has stopped asking.
export const requestPermission = (name) => anyGranted(requestMultiple, name);

export const openSettings = () => openAppSettings('application');
