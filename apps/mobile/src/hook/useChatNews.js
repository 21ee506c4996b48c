import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import i18n from '../locales';
import {threadQuery} from '../services/chat';
import {queryClient} from '../services/queries';
import {listenTo} from '../services/socket';
import {store} from '../store';
import {selectIsLive} from '../store/call';
import {showChatOf} from '../utils/careNavigation';
import {toast} from '../utils/feedback';
import {currentRoute} from '../utils/navigation';
import {ROUTES} from '../variables/routes';
import {useMember} from './useAccount';

const noteThread = async (thread) => {
  const {queryKey} = threadQuery(thread.id);
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, thread);
};

// A chat shows its own messages, and a toast would cover a call's controls.
const tellOfReply = (name, thread) => {
  const news = i18n.t('chat.newMessage', {name});
  const route = currentRoute();
  const inItsChat =
    thread.kind === 'care'
      ? route?.name === ROUTES.CHAT
      : route?.name === ROUTES.SESSION_CHAT &&
        route.params.threadId === thread.threadId;
  if (route?.name === ROUTES.CALL && selectIsLive(store.getState())) {
    AccessibilityInfo.announceForAccessibility(news);
  } else if (!inItsChat) {
    toast(news, {
      label: i18n.t('chat.read'),
      onPress: () => showChatOf(thread),
    });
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
            const kind = threadId === careThreadId ? 'care' : 'psychology';
            tellOfReply(name, {kind, threadId});
          }
        },
      }),
    [careThreadId],
  );
};
