import {Group, Stack, Text} from '@mantine/core';
import {useDocumentVisibility} from '@mantine/hooks';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {useMe} from '../../hooks/useMe.js';
import {useStore} from '../../hooks/useStore.js';
import {useTakeWork} from '../useTakeWork.js';
import {Composer} from './Composer.jsx';
import {Messages} from './Messages.jsx';

const NotMine = ({chat, thread, mayOpen}) => {
  const {t} = useTranslation();
  const take = useTakeWork();
  const isOpen = thread.status === 'open';
  const isFree = isOpen ? !thread.owner : mayOpen;
  return (
    <Group justify="center" p="sm">
      {isFree ? (
        <BusyButton
          size="md"
          loading={take.isPending}
          onClick={() =>
            take.mutate({type: 'chat', work: thread}, {onSettled: chat.sync})
          }>
          {t(isOpen ? 'chat.take' : 'chat.writeFirst')}
        </BusyButton>
      ) : (
        <Text c="dimmed">
          {isOpen
            ? t('chat.withColleague', {name: thread.owner.name})
            : t(thread.kind === 'care' ? 'chat.closed' : 'chat.ended')}
        </Text>
      )}
    </Group>
  );
};

// Key it by thread. With `mayOpen`, as in a care call, staff may write first.
export const ChatPanel = ({chat, member, mayOpen}) => {
  const {t} = useTranslation();
  const me = useMe();
  const state = useStore(chat);
  const {thread, messages, typing} = state;
  const isMine = thread?.status === 'open' && thread.owner?.id === me.id;
  const isReading = useDocumentVisibility() === 'visible' && isMine;

  useEffect(() => {
    if (isReading) {
      chat.markRead();
    }
  }, [chat, isReading, messages]);

  return (
    <Stack gap={0} flex={1} mih={215}>
      <Messages chat={chat} state={state} />
      <Text
        size="xs"
        c="dimmed"
        bg="var(--surface)"
        px="md"
        h={24}
        style={{flexShrink: 0}}>
        {typing && t('chat.typing', {name: member.name})}
      </Text>
      {isMine ? (
        <Composer chat={chat} memberName={member.name} />
      ) : (
        thread && <NotMine chat={chat} thread={thread} mayOpen={mayOpen} />
      )}
    </Stack>
  );
};
