import {Button, Group, Input, Stack, TextInput} from '@mantine/core';
import {IconX} from '@tabler/icons-react';
import {dateOfDay, dayNumber} from '@telehealth/rules/zone';
import {
  formatCalendarDate,
  maskTypedDate,
  readCalendarDate,
  serviceDate,
} from '@telehealth/rules/dates';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {serverNow} from '../../services/api.js';
import {describeProblem} from '../../utils/format.js';

const LONGEST_LEAVE_DAYS = 180;

// Sorted dates as runs of consecutive days.
const runsOf = (dates) => [
  ...Map.groupBy(dates, (date, index) => dayNumber(date) - index).values(),
];

const describeRun = (run) =>
  [...new Set([run[0], run.at(-1)])].map(formatCalendarDate).join(' – ');

// Gives the range's {dates}, or the `field` and `code` of what is wrong with it.
const readRange = (typed) => {
  const first = readCalendarDate(typed.first);
  const last = typed.last ? readCalendarDate(typed.last) : first;
  if (!first || !last) {
    return {field: first ? 'last' : 'first', code: 'date_invalid'};
  }
  const length = dayNumber(last) - dayNumber(first) + 1;
  if (length < 1 || length > LONGEST_LEAVE_DAYS) {
    return {
      field: 'last',
      code: length < 1 ? 'period_backwards' : 'field_invalid',
    };
  }
  return {
    dates: Array.from({length}, (_, index) =>
      dateOfDay(dayNumber(first) + index),
    ),
  };
};

export const DaysOff = () => {
  const {t} = useTranslation();
  const {
    field: {value, onChange},
  } = useController({name: 'daysOff'});
  const [typed, setTyped] = useState({first: '', last: ''});
  const [problem, setProblem] = useState(null);
  const coming = value
    .filter((date) => date >= serviceDate(serverNow()))
    .sort();

  const add = (event) => {
    event.preventDefault();
    const {dates, ...refusal} = readRange(typed);
    setProblem(refusal);
    if (dates) {
      onChange([...new Set([...coming, ...dates])]);
      setTyped({first: '', last: ''});
    }
  };
  // Saving with a date typed but not added must not drop it.
  const addOnLeaving = (event) =>
    typed.first &&
    !event.currentTarget.contains(event.relatedTarget) &&
    add(event);

  return (
    <Stack gap="xs" role="group" aria-label={t('agenda.daysOff')}>
      <Input.Label component="div">{t('agenda.daysOff')}</Input.Label>
      <Group gap="sm" align="flex-start" onBlur={addOnLeaving}>
        {['first', 'last'].map((name) => (
          <TextInput
            key={name}
            w={170}
            inputMode="numeric"
            aria-label={t(`agenda.${name}Day`)}
            description={t(`agenda.${name}Day`)}
            placeholder={t('common.datePattern')}
            value={typed[name]}
            error={problem?.field === name && describeProblem(problem)}
            onChange={(event) =>
              setTyped({...typed, [name]: maskTypedDate(event.target.value)})
            }
            onKeyDown={(event) => event.key === 'Enter' && add(event)}
          />
        ))}
        <Button variant="light" onClick={add}>
          {t('common.add')}
        </Button>
        {runsOf(coming).map((run) => (
          <Button
            key={run[0]}
            variant="default"
            rightSection={<IconX size={16} aria-hidden />}
            aria-label={t('agenda.removeDays', {days: describeRun(run)})}
            onClick={() =>
              onChange(coming.filter((date) => !run.includes(date)))
            }>
            {describeRun(run)}
          </Button>
        ))}
      </Group>
    </Stack>
  );
};
