import {Group, Input, Stack, Text} from '@mantine/core';
import {IconPlus, IconX} from '@tabler/icons-react';
import {digitsOf} from '@telehealth/rules/text';
import dayjs from 'dayjs';
import {useFieldArray, useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {FormProblem} from '../../components/ProblemAlert.jsx';
import {formatInstant} from '../../utils/format.js';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const USUAL_PERIODS = [
  {from: '08:00', to: '12:00'},
  {from: '14:00', to: '18:00'},
  {from: '19:00', to: '22:00'},
];

// Not <input type="time">, which can't hold the 24:00 that ends a night shift.
const maskTime = (text) =>
  digitsOf(text.replace(/^(\d):/, '0$1'))
    .slice(0, 4)
    .replace(/^(\d{2})(\d)/, '$1:$2');

export const WeeklyHours = () => {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {fields, append, remove} = useFieldArray({name: 'weekly'});
  const {weekly: error} = useFormState().errors;
  const code = (error?.root ?? error)?.message;

  const addPeriod = (weekday) => {
    const taken = getValues('weekly').filter(
      (period) => period.weekday === weekday,
    );
    const free = USUAL_PERIODS.find(({from}) =>
      taken.every(({to}) => to <= from),
    );
    append({weekday, from: '', to: '', ...free});
  };

  return (
    <Stack gap="xs">
      <Input.Description>{t('agenda.hoursHelp')}</Input.Description>
      {MONDAY_FIRST.map((weekday) => {
        const day = formatInstant(dayjs().day(weekday), {weekday: 'long'});
        return (
          <Group
            key={weekday}
            role="group"
            aria-label={day}
            gap="sm"
            align="flex-start">
            <Text fw={700} w={130} pt={6} flex="none" className="sentence">
              {day}
            </Text>
            <Group gap="xs" align="flex-start" flex="1 1 15rem">
              {fields.map(
                (period, index) =>
                  period.weekday === weekday && (
                    <Group
                      key={period.id}
                      gap="xs"
                      mr="sm"
                      align="flex-start"
                      wrap="nowrap">
                      {['from', 'to'].map((end) => (
                        <Field
                          key={end}
                          name={`weekly.${index}.${end}`}
                          aria-label={t(`agenda.${end}`)}
                          mask={maskTime}
                          inputMode="numeric"
                          placeholder="HH:MM"
                          w={84}
                        />
                      ))}
                      <IconButton
                        icon={IconX}
                        size={36}
                        color="gray"
                        label={t('agenda.removePeriod')}
                        onClick={() => remove(index)}
                      />
                    </Group>
                  ),
              )}
              <IconButton
                icon={IconPlus}
                size={36}
                variant="light"
                label={t('agenda.addPeriod')}
                onClick={() => addPeriod(weekday)}
              />
            </Group>
          </Group>
        );
      })}
      <FormProblem problem={code && {code}} />
    </Stack>
  );
};
