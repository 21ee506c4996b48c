import {SECOND} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {createEmitter, createObservable, ignoreFailure} from './observable.js';

export const ANSWER_WITHIN_MS = 10 * SECOND;
export const HEARTBEAT_MS = 20 * SECOND;
export const LONGEST_BACKOFF_MS = 20 * SECOND;
const FIRST_BACKOFF_MS = SECOND;
const CLOSED_SIGNED_OUT = 4401;

export const socketUrl = (serverUrl) =>
  `${serverUrl.replace(/^http/, 'ws')}/api/socket`;

// Half of the wait is random, so that a restarted server is not met by every
// client at once.
const backoff = (failures) =>
  (Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures) *
    (1 + Math.random())) /
  2;

// `status` is 'connecting' until the first attempt settles, then 'online' or
// 'offline'. Besides the server's announcements, `on` hears 'connected' after
// each hello: the moment to fetch whatever was missed.
export const createSocket = ({
  url,
  getToken,
  onSignedOut,
  onServerTime,
  openWebSocket = (address) => new WebSocket(address),
}) => {
  const [view, update] = createObservable({status: 'connecting'});
  const {on, emit} = createEmitter();
  const awaited = new Map();
  let wire = null;
  let timer = null;
  let running = false;
  let failures = 0;
  let lastRequestId = 0;

  const isOnline = () => view.getState().status === 'online';

  const schedule = (step, delay) => {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  };

  // Does not wait for the close event, which a dead link sends very late.
  const abandonWire = () => {
    clearTimeout(timer);
    if (wire) {
      wire.onopen = wire.onmessage = wire.onclose = null;
      wire.close();
      wire = null;
    }
    awaited.forEach((settle) => settle({error: {code: 'network_unavailable'}}));
  };

  const drop = () => {
    abandonWire();
    schedule(connect, backoff(failures++));
    update({status: 'offline'});
  };

  const stop = () => {
    running = false;
    abandonWire();
    update({status: 'offline'});
  };

  const signOut = () => {
    stop();
    onSignedOut?.();
  };

  const send = (event, data) =>
    new Promise((resolve, reject) => {
      const id = ++lastRequestId;
      const timeout = setTimeout(drop, ANSWER_WITHIN_MS);
      awaited.set(id, ({data: answer, error}) => {
        clearTimeout(timeout);
        awaited.delete(id);
        return error ? reject(new Problem(error.code, error)) : resolve(answer);
      });
      wire.send(JSON.stringify({id, event, data}));
    });

  const setClock = ({serverTime}) => onServerTime?.(serverTime);

  const beat = () => {
    schedule(beat, HEARTBEAT_MS);
    send('ping').then(setClock, ignoreFailure);
  };

  const greet = async () => {
    const greeted = wire;
    const answer = await send('hello', {token: getToken()}).catch(
      (problem) => ({problem}),
    );
    if (wire !== greeted) {
      return;
    }
    if (answer.problem) {
      return answer.problem.code === 'not_signed_in' ? signOut() : drop();
    }
    failures = 0;
    setClock(answer);
    schedule(beat, HEARTBEAT_MS);
    update({status: 'online'});
    emit('connected');
  };

  const receive = (message) => {
    const frame = JSON.parse(message.data);
    if (frame.event) {
      emit(frame.event, frame.data);
    } else {
      awaited.get(frame.id)?.(frame);
    }
  };

  const connect = () => {
    schedule(drop, 2 * ANSWER_WITHIN_MS);
    wire = openWebSocket(url);
    wire.onopen = greet;
    wire.onmessage = receive;
    wire.onerror = ignoreFailure;
    wire.onclose = ({code}) =>
      code === CLOSED_SIGNED_OUT ? signOut() : drop();
  };

  return {
    ...view,
    on,
    isOnline,
    stop,
    start: () => {
      if (!running) {
        running = true;
        failures = 0;
        update({status: 'connecting'});
        connect();
      }
    },
    // For when the app returns or the network changes: skips the backoff, or
    // tests a link that only looks alive.
    reconnectNow: () => {
      if (isOnline()) {
        beat();
      } else if (running && !wire) {
        failures = 0;
        connect();
      }
    },
    // For when the system says that the network has gone.
    markOffline: () => wire && drop(),
    request: (event, data) =>
      isOnline()
        ? send(event, data)
        : Promise.reject(new Problem('network_unavailable')),
  };
};
