import {Button, Divider, Group, Stack, Text} from '@mantine/core';
import {Fragment, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';
import {Loading} from '../../components/QueryState.jsx';
import {
  describeProblem,
  formatDate,
  formatInstant,
  formatTime,
} from '../../utils/format.js';
import {Photo, SentPhoto} from './ChatPhoto.jsx';
import './chat.css';

const Bubble = ({
  message: {text, imageUrl, photo, senderName, senderRole, sentAt},
  note,
}) => (
  <div
    className="bubble"
    data-side={senderRole === 'member' ? 'member' : 'staff'}>
    {imageUrl && <SentPhoto url={imageUrl} />}
    {photo && <Photo blob={photo} />}
    {text && <Text className="typed">{text}</Text>}
    <Text size="xs" className="bubble-note">
      {[senderName?.split(' ')[0], formatTime(sentAt), note]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  </div>
);

const Unsent = ({chat, item}) => {
  const {t} = useTranslation();
  return (
    <>
      <Bubble
        message={item}
        note={item.state === 'sending' && t('chat.sending')}
      />
      {item.state === 'failed' && (
        <Group gap="xs" justify="flex-end">
          <Text size="xs" fw={700} c="var(--danger)">
            {t('chat.notSent')}
            {item.refusal && `: ${describeProblem(item.refusal)}`}
          </Text>
          <Button
            size="xs"
            variant="subtle"
            onClick={() => chat.retry(item.id)}>
            {t('common.retry')}
          </Button>
          <Button
            size="xs"
            variant="subtle"
            color="red"
            onClick={() => chat.discard(item.id)}>
            {t('common.discard')}
          </Button>
        </Group>
      )}
    </>
  );
};

export const Messages = ({chat, state}) => {
  const {t} = useTranslation();
  const {
    thread,
    messages,
    unsent,
    loaded,
    hasEarlier,
    loadingEarlier,
    problem,
  } = state;
  const scroller = useRef(null);
  const newestUnsentId = unsent.at(-1)?.id;
  const lastRead = messages.findLast(
    ({seq, senderRole}) =>
      senderRole !== 'member' && seq <= thread?.memberReadSeq,
  );

  // The list is laid out from the bottom, so 0 is its newest end.
  useEffect(() => {
    if (newestUnsentId) {
      scroller.current.scrollTop = 0;
    }
  }, [newestUnsentId]);

  // The button moves up or goes away, and must not take the focus with it.
  const loadEarlier = () => {
    scroller.current.focus();
    chat.loadEarlier();
  };

  return (
    <div
      ref={scroller}
      className="messages"
      role="log"
      tabIndex={0}
      aria-label={t('chat.messages')}
      aria-busy={!loaded || loadingEarlier}>
      <Stack gap="xs" p="md">
        {hasEarlier && (
          <BusyButton
            variant="subtle"
            loading={loadingEarlier}
            onClick={loadEarlier}>
            {t('chat.earlier')}
          </BusyButton>
        )}
        {!loaded && !problem && <Loading />}
        {loaded && messages.length + unsent.length === 0 && (
          <Text c="dimmed" ta="center">
            {t('chat.empty')}
          </Text>
        )}
        {messages.map((message, index) => (
          <Fragment key={message.id}>
            {(index === 0 ||
              formatDate(message.sentAt) !==
                formatDate(messages[index - 1].sentAt)) && (
              <Divider
                my="xs"
                label={formatInstant(message.sentAt, {dateStyle: 'full'})}
              />
            )}
            <Bubble
              message={message}
              note={message === lastRead && t('chat.read')}
            />
          </Fragment>
        ))}
        {unsent.map((item) => (
          <Unsent key={item.id} chat={chat} item={item} />
        ))}
        <ProblemAlert problem={problem}>
          <Button
            size="xs"
            variant="subtle"
            color="red"
            ml="sm"
            onClick={chat.sync}>
            {t('common.retry')}
          </Button>
        </ProblemAlert>
      </Stack>
    </div>
  );
};
