import {Badge, Text} from '@mantine/core';
import {readOpeningHours} from '@telehealth/rules/hours/read';
import {clockTime, isAllDay, runsOfDays} from '@telehealth/rules/hours/write';
import {useTranslation} from 'react-i18next';

const describeDays = (t, {first, last}) =>
  [...new Set([first, last])]
    .map((day) => t(`pharmacies.hours.days.${day}`))
    .join('–');

const describePeriods = (t, periods) =>
  isAllDay(periods)
    ? t('pharmacies.hours.kinds.allDay')
    : periods.map((period) => period.map(clockTime).join('–')).join(', ');

// The open days as they were understood, or else the text as it was written.
export const HoursSummary = ({text}) => {
  const {t} = useTranslation();
  const hours = readOpeningHours(text);
  if (!hours) {
    return (
      text && (
        <>
          <Text size="xs">{text}</Text>
          <Badge color="yellow">{t('pharmacies.hours.notUnderstood')}</Badge>
        </>
      )
    );
  }
  return runsOfDays(hours.schedule)
    .filter(({periods}) => periods.length > 0)
    .map((run) => (
      <Text key={run.first} size="xs">
        {describeDays(t, run)}: {describePeriods(t, run.periods)}
      </Text>
    ));
};
