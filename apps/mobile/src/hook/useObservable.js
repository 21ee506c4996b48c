import {useSyncExternalStore} from 'react';

// The state of a socket, chat or call from @telehealth/client.
export const useObservable = ({subscribe, getState}) =>
  useSyncExternalStore(subscribe, getState);
