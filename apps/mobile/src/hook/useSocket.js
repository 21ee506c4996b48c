import {useEffect} from 'react';
import {configQuery} from '../services/account';
import {connected, serverAnswers} from '../services/connection';
import {queryClient} from '../services/queries';
import {listenTo, socket} from '../services/socket';
import {useForeground} from './useForeground';
import {useObservable} from './useObservable';
import {useSignal} from './useSignal';

// The query keys that announcements keep fresh.
const ANNOUNCED = [
  'me',
  'availability',
  'record',
  'purchases',
  'sessions',
  'thread',
];

const refresh = (what) => queryClient.invalidateQueries({queryKey: [what]});

// Keeps the socket up while signed in, and what it announces fresh.
export const useSocket = () => {
  const inFront = useForeground();
  const hasNetwork = useSignal(connected);
  const answers = useSignal(serverAnswers);
  const {status} = useObservable(socket);

  useEffect(() => {
    socket.start();
    return socket.stop;
  }, []);

  useEffect(
    () =>
      listenTo({
        stale: ({what}) => refresh(what),
        connected: () => ANNOUNCED.forEach(refresh),
      }),
    [],
  );

  useEffect(() => {
    if (!hasNetwork) {
      socket.markOffline();
    } else if (inFront && answers) {
      socket.reconnectNow();
    }
  }, [hasNetwork, inFront, answers]);

  // A lost socket is the first sign of a lost server; this request settles it.
  useEffect(() => {
    if (status === 'offline') {
      queryClient.invalidateQueries({queryKey: configQuery.queryKey});
    }
  }, [status]);
};
