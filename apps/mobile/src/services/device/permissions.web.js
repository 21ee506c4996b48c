import i18n from '../../locales';

const tryMedia = async (constraints) => {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  stream.getTracks().forEach((track) => track.stop());
};

const tryPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      (error) =>
        error.code === error.PERMISSION_DENIED ? reject(error) : resolve(),
      {maximumAge: Infinity, timeout: 1},
    ),
  );

// A browser asks for a permission only when the device is used.
const BROWSER_PERMISSIONS = {
  camera: {name: 'camera', attempt: () => tryMedia({video: true})},
  microphone: {name: 'microphone', attempt: () => tryMedia({audio: true})},
  location: {name: 'geolocation', attempt: tryPosition},
};

export const hasPermission = async (name) => {
  const {state} = await navigator.permissions.query({
    name: BROWSER_PERMISSIONS[name].name,
  });
  return state === 'granted';
};

export const requestPermission = (name) =>
  BROWSER_PERMISSIONS[name].attempt().then(
    () => true,
    () => false,
  );

// A page cannot open the browser's settings, so it says where they are.
export const openSettings = async () =>
  // eslint-disable-next-line no-alert
  window.alert(i18n.t('device.browserSettings'));
