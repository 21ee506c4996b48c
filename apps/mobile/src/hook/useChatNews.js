import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import i18n from '../locales';
import {threadQuery} from '../services/chat';
import {queryClient} from '../services/queries';
import {listenTo} from '../services/socket';
import {currentRouteName, showCareChat} from '../utils/careNavigation';
import {toast} from '../utils/feedback';
import {ROUTES} from '../variables/routes';
import {useMember} from './useAccount';

const noteThread = async (thread) => {
  const {queryKey} = threadQuery(thread.id);
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, thread);
};

// The chat shows the message itself, and the call only a badge.
const tellOfReply = (name, inCareChat) => {
  const news = i18n.t('chat.newMessage', {name});
  const route = currentRouteName();
  if (route === ROUTES.CALL) {
    AccessibilityInfo.announceForAccessibility(news);
  } else if (inCareChat && route !== ROUTES.CHAT) {
    toast(news, {label: i18n.t('chat.read'), onPress: showCareChat});
  }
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
          if (senderRole !== 'member') {
            tellOfReply(name, threadId === careThreadId);
          }
        },
      }),
    [careThreadId],
  );
};
