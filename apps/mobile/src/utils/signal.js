import {createObservable} from '@telehealth/client/observable';

// A value that code outside React can set and components can watch.
export const createSignal = (initial) => {
  const [{getState, subscribe}, update] = createObservable({value: initial});
  return {
    get: () => getState().value,
    set: (value) => update({value}),
    subscribe,
  };
};
