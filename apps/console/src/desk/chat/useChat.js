import {createChat} from '@telehealth/client/chat';
import {useEffect, useMemo} from 'react';
import {api} from '../../services/api.js';
import {socket} from '../../services/socket.js';
import {useDesk} from '../context.js';

// The thread's chat, kept in step while mounted; null without a thread.
export const useChat = (threadId) => {
  const {outbox} = useDesk();
  const chat = useMemo(
    () => (threadId ? createChat({api, socket, outbox, threadId}) : null),
    [outbox, threadId],
  );
  useEffect(() => chat?.start(), [chat]);
  return chat;
};
