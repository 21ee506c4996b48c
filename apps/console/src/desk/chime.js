import {createObservable} from '@telehealth/client/observable';

const NOTE_SECONDS = 0.18;
const TUNES = {
  waitingCalls: [784, 988, 784, 988],
  waitingChats: [659, 880],
  myChats: [880],
  callBacks: [523, 440],
};

// After a reload, browsers hold sound back until the page is clicked or typed in.
const [view, update] = createObservable({held: false});
let audio = null;

const wake = () => {
  audio ??= new AudioContext();
  audio.onstatechange = () => update({held: audio.state !== 'running'});
  audio.onstatechange();
  audio.resume();
};

const playNote = (frequency, index) => {
  const start = audio.currentTime + index * NOTE_SECONDS;
  const end = start + 2 * NOTE_SECONDS;
  const volume = new GainNode(audio);
  volume.gain
    .setValueAtTime(0.25, start)
    .exponentialRampToValueAtTime(0.001, end);
  const tone = new OscillatorNode(audio, {frequency});
  tone.connect(volume).connect(audio.destination);
  tone.start(start);
  tone.stop(end);
};

export const chime = {
  ...view,
  wake,
  play: (section) =>
    audio?.state === 'running' && TUNES[section].forEach(playNote),
};
