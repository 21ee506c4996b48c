import {NativeSelect, SimpleGrid, Textarea} from '@mantine/core';
import {scheduleInput} from '@telehealth/rules/schemas/psychology';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {notifyDone} from '../../utils/notify.js';
import {TIME_ZONE_CHOICES} from '../../utils/timeZones.js';
import {DaysOff} from './DaysOff.jsx';
import {WeeklyHours} from './WeeklyHours.jsx';

const MINUTES_STEP = 5;

const MinutesField = ({form, name}) => {
  const {t} = useTranslation();
  const {minValue, maxValue} = scheduleInput.shape[name];
  const choices = Array.from(
    {length: maxValue - minValue + 1},
    (_, index) => minValue + index,
  ).filter(
    (minutes) =>
      minutes % MINUTES_STEP === 0 || minutes === form.getValues(name),
  );
  return (
    <Field
      name={name}
      as={NativeSelect}
      label={t(`agenda.${name}`)}
      data={choices.map((minutes) => ({
        value: String(minutes),
        label: `${minutes} min`,
      }))}
      onChange={(event) =>
        form.setValue(name, Number(event.target.value), {shouldDirty: true})
      }
    />
  );
};

export const AvailabilityDialog = ({schedule, onClose}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: scheduleInput,
    defaultValues: scheduleInput.parse(schedule),
    submit: (values) => api.put('/api/me/schedule', values),
    onSuccess: async () => {
      await refetch('sessions');
      notifyDone(t('agenda.saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      size={860}
      title={t('agenda.availability')}
      onClose={onClose}>
      <WeeklyHours />
      <SimpleGrid cols={{base: 1, sm: 3}}>
        <MinutesField form={form} name="sessionMinutes" />
        <MinutesField form={form} name="gapMinutes" />
        <Field
          name="timeZone"
          as={NativeSelect}
          label={t('agenda.timeZone')}
          data={TIME_ZONE_CHOICES}
        />
      </SimpleGrid>
      <DaysOff />
      <Field
        name="profile"
        as={Textarea}
        label={t('agenda.profile')}
        description={t('agenda.profileHelp')}
        autosize
        minRows={2}
      />
    </FormDialog>
  );
};
