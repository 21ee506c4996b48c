import InCallManager from 'react-native-incall-manager';

const RING_VIBRATION = [0, 800, 600, 800, 600, 800];

// A video call starts on the loudspeaker, or on a headset if there is one.
// Each of these returns the function that undoes it.
export const holdCallAudio = () => {
  InCallManager.start({media: 'video'});
  return () => InCallManager.stop();
};

export const ring = () => {
  InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION);
  return () => InCallManager.stopRingtone();
};

export const keepScreenOn = () => {
  InCallManager.setKeepScreenOn(true);
  return () => InCallManager.setKeepScreenOn(false);
};

// `null` gives the route back to the default, where `true` would override a headset.
export const setSpeaker = (on) =>
  InCallManager.setForceSpeakerphoneOn(on ? null : false);
