import {Badge, Group, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {DatedCard} from '../../components/DatedCard.jsx';
import {formatDateTime, formatTime} from '../../utils/format.js';
import {AddAddendum} from './Addendum.jsx';
import {describePerson} from './describe.js';

export const ContactCard = ({contact, amendable}) => {
  const {t} = useTranslation();
  const {
    channel,
    startedAt,
    staff,
    summary,
    guidance,
    safetyNote,
    pending,
    confidential,
    addenda,
  } = contact;
  return (
    <DatedCard at={startedAt}>
      <Group gap="xs" justify="space-between">
        <Text fw={700}>
          {t(`record.channels.${channel}`)} · {formatTime(startedAt)}
        </Text>
        {pending && <Badge color="yellow">{t('record.pending')}</Badge>}
        {confidential && <Badge color="gray">{t('record.confidential')}</Badge>}
      </Group>
      {summary && <Text className="typed">{summary}</Text>}
      {guidance && (
        <Text className="typed">
          <b>{t('queue.guidance')}:</b> {guidance}
        </Text>
      )}
      {safetyNote && (
        <Text
          className="typed"
          bg="var(--warning-wash)"
          c="var(--warning)"
          p="xs"
          bdrs="xs">
          <b>{t('session.safetyNote')}:</b> {safetyNote}
        </Text>
      )}
      <Text size="xs" c="dimmed">
        {describePerson(staff)}
      </Text>
      {addenda.map(({id, text, createdAt, author}) => (
        <div key={id} className="addendum">
          <Text className="typed">
            <b>{t('record.addendum')}:</b> {text}
          </Text>
          <Text size="xs" c="dimmed">
            {describePerson(author)} · {formatDateTime(createdAt)}
          </Text>
        </div>
      ))}
      {amendable && !pending && !confidential && (
        <AddAddendum contact={contact} />
      )}
    </DatedCard>
  );
};
