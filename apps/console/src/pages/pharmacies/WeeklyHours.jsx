import {
  Button,
  Group,
  NativeSelect,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import {IconPlus, IconX} from '@tabler/icons-react';
import {
  DAY_MINUTES,
  HOLIDAY,
  periodBetween,
} from '@telehealth/rules/hours/read';
import {clockTime, isAllDay} from '@telehealth/rules/hours/write';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {choicesOf} from '../../utils/fields.js';

const FRIDAY = 4;
const PERIODS_BY_KIND = {
  usual: null,
  closed: [],
  open: [[8 * 60, 18 * 60]],
  allDay: [[0, DAY_MINUTES]],
};

const kindOf = (periods) => {
  if (!periods?.length) {
    return periods ? 'closed' : 'usual';
  }
  return isAllDay(periods) ? 'allDay' : 'open';
};

// A half-typed time reads as empty: it is held here, and dropped on leaving.
const TimeField = ({minutes, onChange, label}) => {
  const [incomplete, setIncomplete] = useState(false);
  return (
    <TextInput
      type="time"
      size="sm"
      aria-label={label}
      value={incomplete ? '' : clockTime(minutes)}
      onBlur={() => setIncomplete(false)}
      onChange={({target}) => {
        setIncomplete(!target.value);
        if (target.value) {
          onChange(target.valueAsNumber / 60_000);
        }
      }}
    />
  );
};

const Periods = ({day, periods, onChange}) => {
  const {t} = useTranslation();
  const lastClosing = periods.at(-1)[1];
  return periods.map(([from, to], index) => {
    const set = (...times) =>
      onChange(periods.with(index, periodBetween(...times)));
    return (
      <Group key={index} gap="xs">
        <TimeField
          label={t('pharmacies.hours.opens', {day})}
          minutes={from}
          onChange={(time) => set(time, to % DAY_MINUTES)}
        />
        –
        <TimeField
          label={t('pharmacies.hours.closes', {day})}
          minutes={to}
          onChange={(time) => set(from, time)}
        />
        {index === 0 ? (
          <IconButton
            icon={IconPlus}
            label={t('pharmacies.hours.addPeriod', {day})}
            disabled={periods.length >= 3 || lastClosing + 120 > DAY_MINUTES}
            onClick={() =>
              onChange([...periods, [lastClosing + 60, lastClosing + 120]])
            }
          />
        ) : (
          <IconButton
            icon={IconX}
            label={t('pharmacies.hours.removePeriod', {day})}
            onClick={() => onChange(periods.toSpliced(index, 1))}
          />
        )}
        {to > DAY_MINUTES && (
          <Text size="xs" c="dimmed">
            {t('pharmacies.hours.nextDay')}
          </Text>
        )}
      </Group>
    );
  });
};

export const WeeklyHours = ({schedule, onChange}) => {
  const {t} = useTranslation();
  return (
    <Stack gap="xs" align="flex-start">
      {schedule.map((periods, index) => {
        const day = t(`pharmacies.hours.days.${index}`);
        const setDay = (next) => onChange(schedule.with(index, next));
        const kinds = Object.keys(PERIODS_BY_KIND).filter(
          (kind) => kind !== 'usual' || index === HOLIDAY,
        );
        return (
          <Group key={index} gap="sm" align="flex-start">
            <Text w={95} pt={10}>
              {day}
            </Text>
            <NativeSelect
              size="sm"
              w={170}
              py={4}
              aria-label={day}
              data={choicesOf('pharmacies.hours.kinds', kinds)}
              value={kindOf(periods)}
              onChange={({target}) => setDay(PERIODS_BY_KIND[target.value])}
            />
            <Stack gap="xs">
              {kindOf(periods) === 'open' && (
                <Periods day={day} periods={periods} onChange={setDay} />
              )}
            </Stack>
          </Group>
        );
      })}
      <Button
        variant="subtle"
        onClick={() =>
          onChange(
            schedule.map((periods, day) =>
              day <= FRIDAY ? schedule[0] : periods,
            ),
          )
        }>
        {t('pharmacies.hours.copy')}
      </Button>
    </Stack>
  );
};
