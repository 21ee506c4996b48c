import {Button, Group, SimpleGrid, Stack, Text, Title} from '@mantine/core';
import {IconChevronLeft, IconChevronRight} from '@tabler/icons-react';
import {MINUTE} from '@telehealth/rules/dates';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {Link, useSearchParams} from 'react-router';
import {IconButton} from '../../components/IconButton.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useSessions, useSlots} from '../../desk/session/queries.js';
import {
  describeDay,
  describeHours,
  sessionPath,
} from '../../desk/session/sessions.js';
import {SessionState} from '../../desk/session/SessionState.jsx';
import {useNow} from '../../hooks/useNow.js';
import {formatInstant, formatTime} from '../../utils/format.js';

const Entry = ({entry}) => {
  const {t} = useTranslation();
  return entry.member ? (
    <Link
      to={sessionPath(entry)}
      className="agenda-session"
      data-state={entry.state}>
      <Text size="xs" className="figures">
        {describeHours(entry)}
      </Text>
      <Text fw={700} lh={1.2} mb="xs">
        {entry.member.name}
      </Text>
      <SessionState session={entry} />
    </Link>
  ) : (
    <Text size="xs" c="dimmed" className="agenda-free figures">
      {formatTime(entry.startsAt)} {t('agenda.free')}
    </Text>
  );
};

const Day = ({day, isToday, isOff, entries}) => {
  const {t} = useTranslation();
  return (
    <Stack component="section" gap="xs" aria-label={describeDay(day)}>
      <h3
        className="band agenda-day"
        aria-current={isToday ? 'date' : undefined}>
        {describeDay(day)}
      </h3>
      {isOff && (
        <Text size="xs" fw={700} c="dimmed" ta="center">
          {t('agenda.dayOff')}
        </Text>
      )}
      {entries.map((entry) => (
        <Entry key={entry.id ?? entry.startsAt} entry={entry} />
      ))}
    </Stack>
  );
};

// Monday to Sunday, in this computer's time zone.
export const Week = ({daysOff}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useSearchParams();
  const today = dayjs(useNow(MINUTE)).startOf('day');
  const week = parseInt(search.get('week'), 10) || 0;
  const monday = today.add(7 * week - ((today.day() + 6) % 7), 'day');
  const days = Array.from({length: 7}, (_, index) => monday.add(index, 'day'));
  const query = useSessions({
    from: monday.toISOString(),
    to: monday.add(7, 'day').toISOString(),
  });
  const slots = useSlots().data ?? [];
  const on = (day, sessions) =>
    [...sessions, ...slots]
      .filter(({startsAt}) => day.isSame(startsAt, 'day'))
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  return (
    <>
      <Group gap="xs">
        <Title order={2} flex="1 1 16rem" aria-live="polite">
          {formatInstant(monday, {day: 'numeric', month: 'long'})} –{' '}
          {formatInstant(days[6], {dateStyle: 'long'})}
        </Title>
        <Group gap="xs">
          <IconButton
            icon={IconChevronLeft}
            label={t('agenda.previous')}
            onClick={() => setSearch({week: week - 1})}
          />
          <Button variant="default" onClick={() => setSearch({})}>
            {t('agenda.thisWeek')}
          </Button>
          <IconButton
            icon={IconChevronRight}
            label={t('agenda.next')}
            onClick={() => setSearch({week: week + 1})}
          />
        </Group>
      </Group>
      <QueryState query={query}>
        {(sessions) => (
          <SimpleGrid cols={{base: 1, xs: 4, md: 7}} spacing="xs">
            {days.map((day) => (
              <Day
                key={+day}
                day={day}
                isToday={day.isSame(today)}
                isOff={daysOff.includes(day.format('YYYY-MM-DD'))}
                entries={on(day, sessions)}
              />
            ))}
          </SimpleGrid>
        )}
      </QueryState>
    </>
  );
};
