import {pressureReading} from '@telehealth/rules/schemas/alarms';
import {useTranslation} from 'react-i18next';
import {Button, Field, Sheet, SubmitButton} from '../../../components/Common';
import {useSchemaForm} from '../../../hook/useSchemaForm';
import {doseAnswered} from '../../../store/alarms';
import {changeAlarms} from '../../../store/alarms/actions';

const FIELDS = ['systolic', 'diastolic', 'pulse'];

const ReadingSheet = ({dose: {alarmId, slot, reading: earlier}, onClose}) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: pressureReading,
    defaultValues: Object.fromEntries(
      FIELDS.map((name) => [name, String(earlier?.[name] ?? '')]),
    ),
    onSubmit: async (reading) => {
      await changeAlarms(
        doseAnswered({action: 'measure', alarmId, slot, reading}),
      );
      onClose();
    },
  });
  const {isDirty} = form.formState;
  return (
    <Sheet title={t('alarmReading.title')} unsaved={isDirty} onClose={onClose}>
      {FIELDS.map((name, index) => (
        <Field
          key={name}
          form={form}
          name={name}
          label={t(`alarmReading.${name}`)}
          inputMode="numeric"
          maxLength={3}
          next={FIELDS[index + 1]}
          last={!FIELDS[index + 1]}
        />
      ))}
      <SubmitButton form={form} title={t('alarmReading.save')} />
      <Button variant="text" title={t('alarms.notNow')} onPress={onClose} />
    </Sheet>
  );
};

export default ReadingSheet;
