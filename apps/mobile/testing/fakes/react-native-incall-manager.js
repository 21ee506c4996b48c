import {deviceState} from '../deviceState';

export const audio = deviceState('inCallManager', {
  inCall: false,
  ringing: false,
  screenHeld: false,
  headset: false,
  defaultRoute: 'earpiece',
  forcedRoute: null,
});

// A forced route wins even over a headset.
export const audioRoute = () =>
  audio.forcedRoute ?? (audio.headset ? 'headset' : audio.defaultRoute);

export default {
  start: ({media} = {}) =>
    Object.assign(audio, {
      inCall: true,
      ringing: false,
      defaultRoute: media === 'video' ? 'speaker' : 'earpiece',
      forcedRoute: null,
    }),
  stop: () =>
    Object.assign(audio, {
      inCall: false,
      defaultRoute: 'earpiece',
      forcedRoute: null,
    }),
  // Only a boolean forces a route.
  setForceSpeakerphoneOn: (flag) => {
    audio.forcedRoute = {true: 'speaker', false: 'earpiece'}[flag] ?? null;
  },
  setKeepScreenOn: (on) => (audio.screenHeld = on === true),
  startRingtone: () => (audio.ringing = true),
  stopRingtone: () => (audio.ringing = false),
};
