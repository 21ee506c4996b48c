import {Accordion, Group, Text} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate, formatDateTime} from '../../utils/format.js';
import {SessionState} from './SessionState.jsx';
import {SessionWriting} from './SessionWriting.jsx';

export const EarlierSessions = ({sessions, before}) => {
  const {t} = useTranslation();
  const earlier = sessions
    .filter(
      ({id, state, startsAt}) =>
        id !== before.id &&
        startsAt <= before.startsAt &&
        ['done', 'no_show'].includes(state),
    )
    .reverse();
  const [openId, setOpenId] = useState(earlier[0]?.id);
  if (earlier.length === 0) {
    return <Text c="dimmed">{t('session.noEarlier')}</Text>;
  }
  return (
    <Accordion
      value={openId}
      onChange={setOpenId}
      styles={{control: {padding: 0}, content: {paddingInline: 0}}}>
      {earlier.map((session) => (
        <Accordion.Item key={session.id} value={session.id}>
          <Accordion.Control>
            <Group component="span" gap="sm">
              <b>{formatDateTime(session.startsAt)}</b>{' '}
              <SessionState session={session} />
            </Group>
          </Accordion.Control>
          <Accordion.Panel>
            {session.id === openId && (
              <SessionWriting
                session={session}
                minRows={2}
                label={t('session.notesOf', {
                  date: formatDate(session.startsAt),
                })}
              />
            )}
          </Accordion.Panel>
        </Accordion.Item>
      ))}
    </Accordion>
  );
};
