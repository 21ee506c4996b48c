import {Group, Stack, Text, ThemeIcon, Title} from '@mantine/core';
import {
  IconMessage,
  IconPencil,
  IconPhone,
  IconPhoneOutgoing,
  IconVideo,
} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link, NavLink} from 'react-router';
import {BusyButton} from '../../components/BusyButton.jsx';
import {CountBadge} from '../../components/CountBadge.jsx';
import {Elapsed} from '../../components/Elapsed.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {useDesk} from '../../desk/context.js';
import {chatDraftKey} from '../../desk/draftKeys.js';
import {describeAge} from '../../desk/member/describe.js';
import {LATE_AFTER_MS} from '../../desk/queueItems.js';
import {useStore} from '../../hooks/useStore.js';
import {readDraft} from '../../services/tabStorage.js';
import {NextSessions} from './NextSessions.jsx';
import {Undelivered} from './Undelivered.jsx';

const ICONS = {
  chat: IconMessage,
  call: IconVideo,
  'call-back': IconPhoneOutgoing,
  'wrap-up': IconPencil,
};

const Row = ({item: {type, path, work, since, waiting, booked, unread}}) => {
  const {t} = useTranslation();
  const {outbox, attachments} = useDesk();
  const {items: unsent} = useStore(outbox);
  const failed = unsent.some(
    ({threadId, state}) => threadId === work.id && state === 'failed',
  );
  const Icon = ICONS[type];
  return (
    <NavLink to={path} className="list-row">
      {({isActive}) => (
        <>
          <ThemeIcon
            variant={waiting ? 'filled' : 'light'}
            size={36}
            radius="50%">
            <Icon size={20} aria-hidden />
          </ThemeIcon>
          <Stack gap={0} flex={1} miw={0}>
            <Text fw={700}>{work.member.name}</Text>
            <Text size="xs" c={failed ? 'var(--danger)' : 'dimmed'}>
              {booked ? t('session.bookedSession') : describeAge(work.member)}
              {failed && ` · ${t('chat.notSent')}`}
              {!isActive &&
                (readDraft(chatDraftKey(work.id)) ||
                  attachments.photos[work.id]) &&
                ` · ${t('chat.draft')}`}
            </Text>
          </Stack>
          <CountBadge
            count={unread}
            role="img"
            aria-label={t('chat.unread', {count: unread})}
          />
          <Elapsed
            since={since}
            lateAfterMs={waiting ? LATE_AFTER_MS : Infinity}
            size="xs"
            c="dimmed"
          />
        </>
      )}
    </NavLink>
  );
};

export const QueueList = ({items: all, onTakeNext, taking}) => {
  const {t} = useTranslation();
  const sections = [...Map.groupBy(all, ({section}) => section)];
  return (
    <div className="pane-list">
      <Group p="sm" pl="md" gap="xs" wrap="nowrap">
        <Title order={1} flex={1}>
          {t('shell.pages.queue')}
        </Title>
        <IconButton
          icon={IconPhone}
          label={t('queue.logPhoneCall')}
          component={Link}
          to="/record"
        />
        <BusyButton
          disabled={!onTakeNext}
          loading={taking}
          onClick={onTakeNext}
          aria-keyshortcuts="Alt+Enter">
          {t('queue.takeNext')}
        </BusyButton>
      </Group>
      <Undelivered />
      {sections.length === 0 && (
        <Text c="dimmed" p="md">
          {t('queue.empty')}
        </Text>
      )}
      {sections.map(([name, items]) => (
        <section key={name} aria-label={t(`queue.sections.${name}`)}>
          <h2 className="band">
            {t(`queue.sections.${name}`)} <span>{items.length}</span>
          </h2>
          {items.map((item) => (
            <Row key={item.path} item={item} />
          ))}
        </section>
      ))}
      <NextSessions />
    </div>
  );
};
