import {ignoreFailure} from './observable.js';

const KINDS = ['audio', 'video'];

// One RTCPeerConnection, for one pair of running apps. Offers are numbered in
// rounds, and answers and candidates carry their round, so signals may be lost
// or arrive in any order.
export const createPeerLink = ({
  rtc,
  iceServers,
  microphone,
  send,
  onTrack,
  onChange,
}) => {
  const connection = rtc.createPeerConnection({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
  const senders = {};
  const tracks = {audio: microphone.getTracks()[0], video: null};
  let earlyCandidates = [];
  let round = 0;
  let describedRound = 0;
  let closed = false;
  let steps = Promise.resolve();

  // A step that fails leaves the link unconnected, and the next round mends it.
  const inTurn = (step) =>
    (steps = steps.then(() => closed || step()).catch(ignoreFailure));

  const sendThrough = (kind, {sender}) => {
    senders[kind] = sender;
    return sender.replaceTrack(tracks[kind]);
  };

  const describeThisSide = async (description) => {
    await connection.setLocalDescription(description);
    send({type: description.type, sdp: description.sdp, round});
  };

  const addDueCandidates = async () => {
    const due = earlyCandidates.filter((each) => each.round === describedRound);
    earlyCandidates = earlyCandidates.filter(
      (each) => each.round > describedRound,
    );
    for (const {candidate} of due) {
      await connection.addIceCandidate(candidate).catch(ignoreFailure);
    }
  };

  const describeOtherSide = async ({type, sdp}) => {
    await connection.setRemoteDescription({type, sdp});
    describedRound = round;
    await addDueCandidates();
  };

  const receivers = {
    offer: async (signal) => {
      if (signal.round <= round) {
        return;
      }
      round = signal.round;
      await describeOtherSide(signal);
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = 'sendrecv';
        // Tracks that name one stream are played in step.
        transceiver.sender.setStreams(microphone);
        await sendThrough(transceiver.receiver.track.kind, transceiver);
      }
      await describeThisSide(await connection.createAnswer());
    },
    answer: (signal) =>
      signal.round === round &&
      describedRound < round &&
      describeOtherSide(signal),
    candidate: (signal) => {
      earlyCandidates.push(signal);
      return addDueCandidates();
    },
  };

  connection.onicecandidate = ({candidate}) =>
    candidate?.candidate &&
    send({type: 'candidate', candidate: candidate.toJSON(), round});
  connection.ontrack = ({track}) => onTrack(track);
  connection.onconnectionstatechange = onChange;

  return {
    isConnected: () => connection.connectionState === 'connected',
    // Both kinds are always offered, so a camera can come and go without a
    // new round. Every round after the first restarts ICE.
    offer: () =>
      inTurn(async () => {
        for (const kind of KINDS.filter((each) => !senders[each])) {
          await sendThrough(
            kind,
            connection.addTransceiver(kind, {
              direction: 'sendrecv',
              streams: [microphone],
            }),
          );
        }
        round += 1;
        await describeThisSide(
          await connection.createOffer({iceRestart: round > 1}),
        );
      }),
    receive: (signal) => inTurn(() => receivers[signal.type]?.(signal)),
    sendPicture: (track) => {
      if (track !== tracks.video) {
        tracks.video = track;
        inTurn(() => senders.video?.replaceTrack(track));
      }
    },
    close: () => {
      closed = true;
      connection.onicecandidate = null;
      connection.ontrack = null;
      connection.onconnectionstatechange = null;
      connection.close();
    },
  };
};
