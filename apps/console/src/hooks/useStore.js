import {useSyncExternalStore} from 'react';

const NOTHING = {subscribe: () => () => {}, getState: () => null};

// The state of a socket, chat or call connection; null without one.
export const useStore = (store) => {
  const {subscribe, getState} = store ?? NOTHING;
  return useSyncExternalStore(subscribe, getState);
};
