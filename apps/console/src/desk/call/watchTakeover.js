import {socket} from '../../services/socket.js';

// Calls `onLost` when another window connects to the call that this one holds
// as `run`. Tabs of one browser tell each other at once; another computer shows
// when the member stops signalling to this run. Returns the function that stops it.
export const watchTakeover = ({callId, run, onLost}) => {
  const tabs = new BroadcastChannel(`call:${callId}`);
  tabs.onmessage = onLost;
  tabs.postMessage(run);

  let addressed = false;
  const unsubscribe = socket.on('call.signal', ({callId: id, signal: {to}}) => {
    if (id === callId && to) {
      if (addressed && to !== run) {
        onLost();
      }
      addressed = to === run;
    }
  });

  return () => {
    tabs.close();
    unsubscribe();
  };
};
