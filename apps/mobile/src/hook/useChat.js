import {useIsFocused} from '@react-navigation/native';
import {createChat} from '@telehealth/client/chat';
import {MESSAGE_PAGE_SIZE} from '@telehealth/rules/schemas/care';
import {useEffect, useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import i18n from '../locales';
import {api} from '../services/api';
import {offlineHistory} from '../services/chat';
import {socket} from '../services/socket';
import {token} from '../services/token';
import {currentOutbox} from '../store/chat/outbox';
import {useForeground} from './useForeground';
import {useObservable} from './useObservable';

const readAloud = ({senderName, text}) =>
  AccessibilityInfo.announceForAccessibility(
    `${senderName}: ${text || i18n.t('chat.photo')}`,
  );

// A thread for as long as its screen is open. Returns [chat, its state].
export const useChat = (threadId, {keptOffline}) => {
  const chat = useMemo(
    () =>
      createChat({
        api,
        socket,
        threadId,
        outbox: currentOutbox(),
        cached: keptOffline ? offlineHistory.read() : undefined,
      }),
    [threadId, keptOffline],
  );
  const state = useObservable(chat);
  const {messages, thread, loaded, problem} = state;
  const inFront = useForeground();
  const inView = useIsFocused() && inFront;

  useEffect(() => chat.start(), [chat]);

  useEffect(() => {
    if (keptOffline && loaded && token.get()) {
      offlineHistory.write(chat.snapshot(MESSAGE_PAGE_SIZE));
    }
  }, [chat, keptOffline, loaded, messages, thread]);

  // A receipt that was lost goes again once the problem has passed.
  useEffect(() => {
    if (inView) {
      chat.markRead();
    }
  }, [chat, inView, messages, problem]);

  useEffect(() => {
    if (inView) {
      return socket.on('message.new', (message) => {
        if (message.threadId === threadId && message.senderRole !== 'member') {
          readAloud(message);
        }
      });
    }
  }, [inView, threadId]);

  return [chat, state];
};
