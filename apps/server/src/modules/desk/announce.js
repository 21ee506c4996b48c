import {to} from '../../socket/hub.js';

const QUIET_MS = 200;

export const announceQueue = ({bus}, kind) =>
  bus.publish('queue.changed', kind);

// The first change is told at once; a burst after it costs each console one more fetch.
export const relayQueueChanges = ({bus, hub}) => {
  const changedWhileQuiet = new Map();
  const tell = (kind) => {
    if (changedWhileQuiet.has(kind)) {
      changedWhileQuiet.set(kind, true);
      return;
    }
    hub.announceHere(to.desk(kind), 'stale', {what: 'queue'});
    changedWhileQuiet.set(kind, false);
    setTimeout(() => {
      const again = changedWhileQuiet.get(kind);
      changedWhileQuiet.delete(kind);
      if (again) {
        tell(kind);
      }
    }, QUIET_MS).unref();
  };
  bus.on('queue.changed', tell);
};
