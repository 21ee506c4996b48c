import {Alert, Button, Stack} from '@mantine/core';
import {readOpeningHours} from '@telehealth/rules/hours/read';
import {writeOpeningHours} from '@telehealth/rules/hours/write';
import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {WeeklyHours} from './WeeklyHours.jsx';

const STARTING_HOURS = 'Mo-Sa 08:00-18:00';

// The text is what is saved. The grid shows how it was understood, and rewrites it.
export const HoursField = () => {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const text = useWatch({name: 'openingHours'});
  // Kept as edited, since reading sorts the periods and would move one in mid-typing.
  const [edited, setEdited] = useState(null);
  const schedule =
    edited?.text === text ? edited.schedule : readOpeningHours(text)?.schedule;

  const change = (next) => {
    const written = writeOpeningHours(next);
    setEdited({text: written, schedule: next});
    setValue('openingHours', written, {shouldDirty: true});
  };

  return (
    <Stack gap="sm">
      <Field
        name="openingHours"
        label={t('fields.openingHours')}
        description={t('pharmacies.hours.hint')}
      />
      {!schedule && text.trim() && (
        <Alert role="status" color="yellow" p="sm">
          {t('pharmacies.hours.asWritten')}
        </Alert>
      )}
      {schedule ? (
        <WeeklyHours schedule={schedule} onChange={change} />
      ) : (
        <Button
          variant="outline"
          mr="auto"
          onClick={() => change(readOpeningHours(STARTING_HOURS).schedule)}>
          {t('pharmacies.hours.byDay')}
        </Button>
      )}
    </Stack>
  );
};
