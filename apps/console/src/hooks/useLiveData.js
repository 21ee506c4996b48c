import {useWindowEvent} from '@mantine/hooks';
import {useEffect} from 'react';
import {refetch} from '../services/queryClient.js';
import {socket} from '../services/socket.js';

// Not the record or files: each read of those is logged for the member to see.
const REFETCHED_ON_CONNECT = ['me', 'queue', 'sessions', 'deletionRequests'];
const QUEUE_EVENTS = ['message.new', 'thread.changed', 'call.changed'];

// Holds the socket open, and refetches the query that an announcement names.
export const useLiveData = () => {
  useWindowEvent('online', socket.reconnectNow);
  useWindowEvent('offline', socket.markOffline);
  useEffect(() => {
    const subscriptions = [
      socket.on('connected', () => REFETCHED_ON_CONNECT.forEach(refetch)),
      socket.on('stale', ({what}) => refetch(what)),
      ...QUEUE_EVENTS.map((event) => socket.on(event, () => refetch('queue'))),
    ];
    socket.start();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      socket.stop();
    };
  }, []);
};
