import {createOutbox} from '@telehealth/client/outbox';
import {useEffect, useState} from 'react';
import {api, serverNow} from '../../services/api.js';
import {socket} from '../../services/socket.js';
import {readDraft, saveDraft} from '../../services/tabStorage.js';

// A chosen file can't be stored.
const storage = {
  read: () => readDraft('outbox'),
  write: (items) => {
    const texts = items.filter(({photo}) => !photo);
    saveDraft('outbox', texts.length > 0 && texts);
  },
};

export const useOutbox = () => {
  const [outbox] = useState(() =>
    createOutbox({
      api,
      socket,
      storage,
      now: serverNow,
      newId: () => crypto.randomUUID(),
    }),
  );
  useEffect(() => outbox.start(), [outbox]);

  return outbox;
};
