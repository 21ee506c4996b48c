const RING_HERTZ = 425;
const RING_EVERY_MS = 3000;

// A browser routes the sound itself; `StreamSound` plays it.
export const holdCallAudio = () => () => {};
export const setSpeaker = () => {};

export const ring = () => {
  const audio = new AudioContext();
  const volume = new GainNode(audio, {gain: 0.1});
  volume.connect(audio.destination);
  const beep = () => {
    const tone = new OscillatorNode(audio, {frequency: RING_HERTZ});
    tone.connect(volume);
    tone.start();
    tone.stop(audio.currentTime + 1);
  };
  beep();
  const timer = setInterval(beep, RING_EVERY_MS);
  return () => {
    clearInterval(timer);
    audio.close();
  };
};

export const keepScreenOn = () => {
  const lock = navigator.wakeLock?.request().catch(() => null);
  return async () => {
    (await lock)?.release();
  };
};
