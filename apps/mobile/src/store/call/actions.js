import {ignoreFailure} from '@telehealth/client/observable';
import {isLiveCall} from '@telehealth/rules/calls';
import {toastProblem} from '../../utils/problems';
import {store} from '..';
import {
  endCall,
  joinCall,
  listCalls,
  recordDisclaimer,
} from '../../services/calls';
import {createSignal} from '../../utils/signal';
import {
  answerSettled,
  callChanged,
  callJoined,
  callLeft,
  disclaimerMoved,
} from '.';

const current = () => store.getState().call;

// The sound and picture of the call in progress. The call layer sets it.
export const activeConnection = createSignal(null);

export const noteCall = (call) => store.dispatch(callChanged(call));

const tellLeft = () => endCall(current().call.id).then(noteCall, ignoreFailure);

// The camera stops at once; with no network, the server is told on reconnecting.
export const hangUp = () => {
  store.dispatch(callLeft());
  return tellLeft();
};

export const refreshCalls = async () => {
  const calls = await listCalls().catch(() => []);
  const known = calls.filter(({id}) => id === current().call?.id);
  [...known, ...calls].forEach(noteCall);
  if (current().left && isLiveCall(current().call)) {
    await tellLeft();
  }
};

export const answerCall = async () => {
  const {id} = current().call;
  // Set first: the announcement of the join may overtake its answer.
  store.dispatch(callJoined());
  try {
    const {iceServers, ...call} = await joinCall(id);
    noteCall(call);
  } catch (problem) {
    toastProblem(problem);
  } finally {
    store.dispatch(answerSettled());
  }
};

export const recordDisclaimers = () =>
  Object.entries(current().disclaimers)
    .filter(([, step]) => step === 'accepted')
    .forEach(([channel]) =>
      recordDisclaimer(channel).then(
        () => store.dispatch(disclaimerMoved({channel, step: 'recorded'})),
        ignoreFailure,
      ),
    );

export const acceptDisclaimer = (channel) => {
  if (!current().disclaimers[channel]) {
    store.dispatch(disclaimerMoved({channel, step: 'accepted'}));
    recordDisclaimers();
  }
};
