import {createObservable} from './observable.js';

// Enough for a face or a rash, and light enough for a weak mobile link.
const PICTURE = {width: 640, height: 480, frameRate: 24};

// This side's microphone and camera, as two streams: turning the camera off
// gives the device back, so its light goes out, while the sound carries on.
export const createLocalMedia = (rtc, initial) => {
  const [view, update] = createObservable({
    microphone: null,
    camera: null,
    muted: initial?.muted ?? false,
    cameraOff: initial?.cameraOff ?? false,
    facing: 'user',
    microphoneFailed: false,
    cameraFailed: false,
  });
  const state = view.getState;
  const turns = {microphone: 0, camera: 0};

  const release = (device) => {
    const stream = state()[device];
    turns[device] += 1;
    update({[device]: null});
    if (stream) {
      rtc.releaseStream(stream);
    }
  };

  const acquire = async (device, constraints, onFailure) => {
    release(device);
    const turn = turns[device];
    let stream = null;
    try {
      stream = await rtc.getUserMedia(constraints);
    } catch {
      return turn === turns[device] && update(onFailure);
    }
    // It was turned off, or the call ended, while the system was still asking.
    if (turn !== turns[device]) {
      return rtc.releaseStream(stream);
    }
    update({[device]: stream, [`${device}Failed`]: false});
  };

  const setMuted = (muted) => {
    state()
      .microphone?.getTracks()
      .forEach((track) => (track.enabled = !muted));
    update({muted});
  };

  const openMicrophone = async () => {
    await acquire('microphone', {audio: true}, {microphoneFailed: true});
    setMuted(state().muted);
  };

  const setCameraOff = async (cameraOff) => {
    update({cameraOff});
    await (cameraOff
      ? release('camera')
      : acquire(
          'camera',
          {video: {...PICTURE, facingMode: state().facing}},
          {cameraFailed: true, cameraOff: true},
        ));
  };

  return {
    ...view,
    setMuted,
    setCameraOff,
    open: () =>
      Promise.all([openMicrophone(), setCameraOff(state().cameraOff)]),
    flipCamera: () => {
      update({facing: state().facing === 'user' ? 'environment' : 'user'});
      return setCameraOff(state().cameraOff);
    },
    close: () => Object.keys(turns).forEach(release),
  };
};
