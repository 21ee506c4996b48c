import {createOutbox} from '@telehealth/client/outbox';
import uuid from 'react-native-uuid';
import {store} from '..';
import {api} from '../../services/api';
import {chatPhotos} from '../../services/chat';
import {serverNow} from '../../services/clock';
import {socket} from '../../services/socket';
import {outboxChanged} from '.';

let outbox = null;

// One for each sign-in, starting from what the store has kept.
export const currentOutbox = () =>
  (outbox ??= createOutbox({
    api,
    socket,
    newId: () => uuid.v4(),
    now: serverNow,
    photos: chatPhotos,
    storage: {
      read: () => store.getState().chat.outbox,
      write: (items) => store.dispatch(outboxChanged(items)),
    },
  }));

// Returns the function that stops it.
export const runOutbox = () => {
  const stop = currentOutbox().start();
  return () => {
    stop();
    outbox = null;
  };
};
