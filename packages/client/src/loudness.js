import {ignoreFailure} from './observable.js';

const MEASURE_EVERY_MS = 200;

const describe = async (from, to, description) => {
  await from.setLocalDescription(description);
  await to.setRemoteDescription(description);
};

// Reports the microphone's level, from 0 to 1, until the returned function is
// called. WebRTC measures a track only while it is being sent, so the track is
// sent to a second connection on the same device, which plays nothing.
export const watchLoudness = (rtc, microphone, onLevel) => {
  const sender = rtc.createPeerConnection({});
  const receiver = rtc.createPeerConnection({});
  receiver.ontrack = ({track}) => (track.enabled = false);
  sender.addTransceiver(microphone.getTracks()[0], {direction: 'sendonly'});

  const connect = async () => {
    await describe(sender, receiver, await sender.createOffer({}));
    await describe(receiver, sender, await receiver.createAnswer());
  };
  const described = connect();
  // One side's candidates are enough: the other is learnt from its first check.
  receiver.onicecandidate = ({candidate}) =>
    candidate &&
    described
      .then(() => sender.addIceCandidate(candidate))
      .catch(ignoreFailure);
  described.catch(ignoreFailure);

  const report = (stats) =>
    stats.forEach(({type, audioLevel = 0}) => {
      if (type === 'media-source') {
        onLevel(audioLevel);
      }
    });
  const timer = setInterval(
    () => sender.getStats().then(report, ignoreFailure),
    MEASURE_EVERY_MS,
  );

  return () => {
    clearInterval(timer);
    sender.close();
    receiver.close();
  };
};
