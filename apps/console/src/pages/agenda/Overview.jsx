import {
  Alert,
  Anchor,
  Button,
  Group,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import {IconClockEdit} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {DatedCard} from '../../components/DatedCard.jsx';
import {Page} from '../../components/Page.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useSchedule, useSessions} from '../../desk/session/queries.js';
import {
  describeHours,
  describeWhen,
  requestsIn,
  sessionPath,
} from '../../desk/session/sessions.js';
import {formatInstant} from '../../utils/format.js';
import {AvailabilityDialog} from './AvailabilityDialog.jsx';
import {BookingActions} from './BookingActions.jsx';
import {Week} from './Week.jsx';

const Requests = () => {
  const {t} = useTranslation();
  const requests = requestsIn(useSessions().data);
  return (
    requests.length > 0 && (
      <Stack component="section" aria-label={t('agenda.requests')} gap="sm">
        <Title order={2}>{t('agenda.requests')}</Title>
        <SimpleGrid cols={{base: 1, sm: 2, lg: 3}}>
          {requests.map((session) => (
            <DatedCard key={session.id} at={session.startsAt}>
              <Anchor component={Link} to={sessionPath(session)} fw={700}>
                {session.member.name}
              </Anchor>
              <Text>
                {formatInstant(session.startsAt, {weekday: 'long'})},{' '}
                {describeHours(session)}
                {session.seriesId && <b> · {t('session.weekly')}</b>}
              </Text>
              <Group gap="sm">
                <BookingActions session={session} />
              </Group>
            </DatedCard>
          ))}
        </SimpleGrid>
      </Stack>
    )
  );
};

const Outside = ({sessions}) => {
  const {t} = useTranslation();
  return (
    sessions.length > 0 && (
      <Alert
        color="yellow"
        role="status"
        title={t('agenda.outside', {count: sessions.length})}>
        {t('agenda.outsideHelp')}
        {sessions.map((session) => (
          <Anchor
            key={session.id}
            component={Link}
            to={sessionPath(session)}
            display="block"
            c="inherit"
            underline="always">
            {describeWhen(session)} · {session.member.name}
          </Anchor>
        ))}
      </Alert>
    )
  );
};

export const Overview = () => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <QueryState query={useSchedule()}>
      {(schedule) => (
        <Page
          title={t('shell.pages.agenda')}
          actions={
            <Button
              variant="outline"
              leftSection={<IconClockEdit size={18} aria-hidden />}
              onClick={() => setEditing(true)}>
              {t('agenda.availability')}
            </Button>
          }>
          {schedule.weekly.length === 0 && (
            <Alert role="note">{t('agenda.noHours')}</Alert>
          )}
          <Outside sessions={schedule.outside} />
          <Requests />
          <Week daysOff={schedule.daysOff} />
          {editing && (
            <AvailabilityDialog
              schedule={schedule}
              onClose={() => setEditing(false)}
            />
          )}
        </Page>
      )}
    </QueryState>
  );
};
