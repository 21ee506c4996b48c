import {addDays} from '@telehealth/rules/zone';
import {ALARM_TYPES, LONGEST_NOTE} from '@telehealth/rules/schemas/alarms';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/Common';
import {Choice, DateChoice, NumberField, Toggle} from './inputs';

const STOCK_FIELDS = ['stock.left', 'stock.perDose', 'stock.warnAt'];

const ExtraFields = ({form, today, canPause}) => {
  const {t} = useTranslation();
  const [countsStock, isPaused] = useWatch({
    control: form.control,
    name: ['countsStock', 'isPaused'],
  });
  const toggle = (name) => (
    <Toggle
      form={form}
      name={name}
      label={t(`alarmEditor.${name}`)}
      hint={t(`alarmEditor.${name}Hint`)}
    />
  );
  return (
    <>
      <Choice
        form={form}
        name="type"
        label={t('alarmEditor.type')}
        options={ALARM_TYPES.map((value) => ({
          value,
          label: t(`alarms.types.${value}`),
        }))}
      />
      <Field
        form={form}
        name="note"
        label={t('alarmEditor.note')}
        hint={t('alarmEditor.noteHint')}
        maxLength={LONGEST_NOTE}
      />
      {toggle('remindAgain')}
      {toggle('countsStock')}
      {countsStock &&
        STOCK_FIELDS.map((name) => (
          <NumberField key={name} form={form} name={name} inputMode="decimal" />
        ))}
      {canPause && toggle('isPaused')}
      {isPaused && (
        <DateChoice
          form={form}
          name="pausedUntil"
          label={t('alarmEditor.pausedUntil')}
          min={addDays(today, 1)}
        />
      )}
    </>
  );
};

export default ExtraFields;
