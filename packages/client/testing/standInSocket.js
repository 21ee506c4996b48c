import {Problem} from '@telehealth/rules/problems';
import {createEmitter, createObservable} from '../src/observable.js';

// A local object behind the interface of `createSocket`. `script` maps each
// request to the function that answers it; the test makes the announcements.
export const createStandInSocket = (script = {}) => {
  const [view, update] = createObservable({status: 'online'});
  const {on, emit} = createEmitter();
  const requests = [];
  const isOnline = () => view.getState().status === 'online';
  const goOffline = () => update({status: 'offline'});

  return {
    ...view,
    on,
    isOnline,
    start: () => {},
    stop: () => {},
    reconnectNow: () => {},
    markOffline: goOffline,
    request: async (event, data) => {
      if (!isOnline()) {
        throw new Problem('network_unavailable');
      }
      requests.push({event, data});
      return (await script[event]?.(data)) ?? {};
    },

    script,
    requested: (event) =>
      requests.filter((each) => each.event === event).map(({data}) => data),
    announce: (event, data) => isOnline() && emit(event, data),
    goOffline,
    goOnline: () => {
      update({status: 'online'});
      emit('connected');
    },
  };
};
