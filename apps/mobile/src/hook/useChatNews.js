import {useEffect} from 'react';
import i18n from '../locales';
import {threadQuery} from '../services/chat';
import {queryClient} from '../services/queries';
import {listenTo} from '../services/socket';
import {currentRouteName, showCareChat} from '../utils/careNavigation';
import {toast} from '../utils/feedback';
import {ROUTES} from '../variables/routes';
import {useMember} from './useAccount';

// The chat shows the message itself, and the call a badge.
const QUIET_ROUTES = [ROUTES.CHAT, ROUTES.CALL];

const noteThread = async (thread) => {
  const {queryKey} = threadQuery(thread.id);
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, thread);
};

// Keeps unread counts true, and tells of a reply on whatever screen is open.
export const useChatNews = () => {
  const careThreadId = useMember()?.careThreadId;
  useEffect(
    () =>
      listenTo({
        'thread.changed': noteThread,
        'message.new': ({threadId, senderName: name, senderRole}) => {
          const {queryKey} = threadQuery(threadId);
          queryClient.invalidateQueries({queryKey});
          if (
            threadId === careThreadId &&
            senderRole !== 'member' &&
            !QUIET_ROUTES.includes(currentRouteName())
          ) {
            toast(i18n.t('chat.newMessage', {name}), {
              label: i18n.t('chat.read'),
              onPress: showCareChat,
            });
          }
        },
      }),
    [careThreadId],
  );
};
