import {isLiveCall} from '@telehealth/rules/calls';
import {SECOND} from '@telehealth/rules/dates';
import {createLocalMedia} from './localMedia.js';
import {createObservable, ignoreFailure} from './observable.js';
import {createPeerLink} from './peerLink.js';

export const NUDGE_EVERY_MS = 3 * SECOND;
export const ROUND_MS = 8 * SECOND;
export const FAIL_AFTER_MS = 30 * SECOND;

const REMOTE_STREAMS = {audio: 'remoteAudio', video: 'remoteVideo'};

// The sound and picture of one call, from `start()` until `close()` or the
// call's end. The member makes every offer and ICE restart, so offers never
// collide. Each connection is one `run`: a side that reloads comes back with a
// new one, and the other side then starts afresh with it.
//
// `status` is one of
//   'waiting'       no sign of the other side yet
//   'connecting', 'connected', 'reconnecting'
//   'failed'        no link for 30 s; it goes on trying
//   'no_microphone' `start()` tries again
//   'closed'
export const createCallConnection = ({
  api,
  socket,
  rtc,
  newId,
  callId,
  side,
  muted,
  cameraOff,
  audioOnly = false,
}) => {
  const media = createLocalMedia(rtc, {
    muted,
    cameraOff: cameraOff || audioOnly,
  });
  const [view, update] = createObservable({
    ...media.getState(),
    status: 'waiting',
    audioOnly,
    paused: false,
    remoteAudio: null,
    remoteVideo: null,
    peer: null,
  });
  const state = view.getState;
  const run = newId();
  const pastRuns = new Set();
  let subscriptions = [];
  let iceServers = null;
  let joining = false;
  let link = null;
  let peerRun = null;
  let lastTold = 0;
  let lastHeard = 0;
  let everConnected = false;
  let roundTimer = null;
  let failTimer = null;
  let nudgeTimer = null;

  const isClosed = () => state().status === 'closed';

  const send = (signal) =>
    socket
      .request('call.signal', {callId, signal: {...signal, run, to: peerRun}})
      .catch(ignoreFailure);

  const tellStatus = (wantsReply = false) =>
    iceServers &&
    send({
      type: 'status',
      count: ++lastTold,
      wantsReply,
      connected: Boolean(link?.isConnected()),
      muted: state().muted,
      cameraOff: state().cameraOff,
      audioOnly: state().audioOnly,
      paused: state().paused,
    });

  const sendPicture = () => {
    const {camera, peer} = state();
    link?.sendPicture(
      peer?.audioOnly ? null : (camera?.getTracks()[0] ?? null),
    );
  };

  const showLink = () => {
    if (link?.isConnected()) {
      everConnected = true;
      clearTimeout(failTimer);
      clearTimeout(roundTimer);
      failTimer = roundTimer = null;
      return update({status: 'connected'});
    }
    failTimer ??= setTimeout(update, FAIL_AFTER_MS, {status: 'failed'});
    if (link && state().status !== 'failed') {
      update({status: everConnected ? 'reconnecting' : 'connecting'});
    }
  };

  const closeLink = () => {
    const streams = Object.values(REMOTE_STREAMS).map((key) => state()[key]);
    update({remoteAudio: null, remoteVideo: null});
    streams.filter(Boolean).forEach(rtc.forgetStream);
    clearTimeout(roundTimer);
    link?.close();
    link = roundTimer = null;
  };

  const meet = (newRun) => {
    closeLink();
    pastRuns.add(peerRun);
    peerRun = newRun;
    lastHeard = 0;
    link = createPeerLink({
      rtc,
      iceServers,
      microphone: state().microphone,
      send,
      onTrack: (track) =>
        update({[REMOTE_STREAMS[track.kind]]: rtc.streamOf(track)}),
      onChange: showLink,
    });
    sendPicture();
    showLink();
  };

  // A round is given time to work before the next one throws its progress away.
  const offer = () => {
    if (!roundTimer) {
      roundTimer = setTimeout(() => (roundTimer = null), ROUND_MS);
      link.offer();
    }
  };

  const hearStatus = ({count, wantsReply, connected, ...peer}) => {
    if (wantsReply) {
      tellStatus();
    }
    if (count < lastHeard) {
      return;
    }
    lastHeard = count;
    update({peer});
    sendPicture();
    const broken = !link.isConnected() || (wantsReply && !connected);
    if (side === 'member' && broken) {
      offer();
    }
  };

  const receive = ({callId: id, signal: {run: from, to, type, ...signal}}) => {
    const forAnEarlierRun = to !== run && type !== 'status';
    if (id !== callId || !iceServers || pastRuns.has(from) || forAnEarlierRun) {
      return;
    }
    if (from !== peerRun) {
      meet(from);
    }
    if (type === 'status') {
      hearStatus(signal);
    } else {
      link.receive({type, ...signal});
    }
  };

  const close = () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(nudgeTimer);
    clearTimeout(failTimer);
    iceServers = null;
    closeLink();
    media.close();
    update({...media.getState(), status: 'closed'});
  };

  // Joining again after a drop also finds out whether the call has ended.
  const join = async () => {
    if (joining || !state().microphone) {
      return;
    }
    joining = true;
    try {
      const call = await api.post(`/api/calls/${callId}/join`);
      if (!isClosed()) {
        iceServers = call.iceServers;
        tellStatus(true);
      }
    } catch (problem) {
      if (problem.status < 500) {
        close();
      }
    }
    joining = false;
  };

  const nudge = () => {
    if (!iceServers) {
      join();
    } else if (!link?.isConnected()) {
      tellStatus(true);
    }
  };

  const showMedia = (current) => {
    const before = state();
    update(current);
    sendPicture();
    if (
      current.muted !== before.muted ||
      current.cameraOff !== before.cameraOff
    ) {
      tellStatus();
    }
  };

  const listen = () => {
    nudgeTimer = setInterval(nudge, NUDGE_EVERY_MS);
    subscriptions = [
      media.subscribe(showMedia),
      socket.on('connected', join),
      socket.on('call.signal', receive),
      socket.on('call.changed', (call) => {
        if (call.id === callId && !isLiveCall(call)) {
          close();
        }
      }),
    ];
  };

  const whileOpen =
    (action) =>
    async (...parameters) => {
      if (!isClosed()) {
        await action(...parameters);
      }
    };

  const tell = (changes) => {
    update(changes);
    tellStatus();
  };

  return {
    ...view,
    close,
    start: whileOpen(async () => {
      if (!nudgeTimer) {
        listen();
      }
      await media.open();
      if (isClosed()) {
        return;
      }
      if (!state().microphone) {
        media.close();
        return update({status: 'no_microphone'});
      }
      update({status: 'waiting'});
      showLink();
      await join();
    }),
    setMuted: media.setMuted,
    flipCamera: whileOpen(media.flipCamera),
    setCameraOff: whileOpen((off) => {
      if (!off && state().audioOnly) {
        tell({audioOnly: false});
      }
      return media.setCameraOff(off);
    }),
    // No picture in either direction, which leaves a weak link to the voices.
    setAudioOnly: whileOpen((on) => {
      tell({audioOnly: on});
      return media.setCameraOff(on);
    }),
    // The system has frozen the camera, as iOS does in the background.
    setPaused: (paused) => tell({paused}),
  };
};
