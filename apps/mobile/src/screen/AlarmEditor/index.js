import {alarmById, listedAlarms} from '@telehealth/rules/alarms/book';
import {readEdit} from '@telehealth/rules/alarms/edits';
import {dateAt} from '@telehealth/rules/zone';
import {LONGEST_TITLE} from '@telehealth/rules/schemas/alarms';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  Button,
  Field,
  Notice,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useBook} from '../../hook/useAlarms';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {currentMoment} from '../../services/alarms/moment';
import {alarmDeleted, alarmSaved} from '../../store/alarms';
import {changeAlarms} from '../../store/alarms/actions';
import {describeWall} from '../../utils/alarmWords';
import {askToRing} from '../../utils/askToRing';
import {confirm, toast} from '../../utils/feedback';
import {toastProblem} from '../../utils/problems';
import ExtraFields from './_Partials/ExtraFields';
import {formSchema, valuesOf} from './_Partials/formValues';
import Preview from './_Partials/Preview';
import ScheduleFields from './_Partials/ScheduleFields';

// Opens the alarm `id`, or a new one, which `medicine` ({id, name}) fills in.
const AlarmEditor = ({route: {params}}) => {
  const {t} = useTranslation();
  const book = useBook();
  const [{id, original, others, today}] = useState(() => {
    const {now, zone} = currentMoment();
    return {
      id: params?.id ?? uuid.v4(),
      original: alarmById(book, params?.id),
      others: listedAlarms(book),
      today: dateAt(now, zone),
    };
  });
  const medicine = params?.medicine;
  const twin =
    medicine && others.find(({medicineId}) => medicineId === medicine.id);

  const save = async (input) => {
    const moment = currentMoment();
    const {changes, next} = readEdit(book, original, {...input, id}, moment);
    await changeAlarms(alarmSaved(changes));
    leave();
    toast(
      next
        ? t('alarmEditor.saved', {when: describeWall(next.wall, moment)})
        : t('alarmEditor.savedSilent'),
    );
    askToRing({isFirstAlarm: others.length === 0}).catch(toastProblem);
  };

  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: valuesOf(
      original ?? {title: medicine?.name, medicineId: medicine?.id},
      today,
    ),
    onSubmit: save,
  });
  const {isDirty, errors} = form.formState;
  const leave = useLeaveGuard(isDirty);

  const remove = async () => {
    const agreed = await confirm({
      title: t('alarmEditor.deleteTitle', {title: original.title}),
      message: t('alarmEditor.deleteHint'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      changeAlarms(alarmDeleted(id)).then(leave, toastProblem);
    }
  };

  return (
    <Screen
      title={t(original ? 'alarmEditor.editTitle' : 'alarmEditor.newTitle')}
      footer={
        <>
          {Object.keys(errors).some((name) => name !== 'root') && (
            <Text
              variant="label"
              color="danger"
              center
              maxFontSizeMultiplier={1.3}>
              {t('alarmEditor.checkFields')}
            </Text>
          )}
          <SubmitButton form={form} title={t('common.save')} />
        </>
      }>
      {twin && (
        <Notice tone="warning">
          {t('alarmEditor.twin', {title: twin.title})}
        </Notice>
      )}
      <Field
        form={form}
        name="title"
        label={t('alarmEditor.title')}
        placeholder={t('alarmEditor.titleExample')}
        maxLength={LONGEST_TITLE}
      />
      <ScheduleFields form={form} today={today} />
      <Preview form={form} id={id} />
      <ExtraFields form={form} today={today} canPause={Boolean(original)} />
      {original && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          title={t('alarmEditor.delete')}
          onPress={remove}
        />
      )}
    </Screen>
  );
};

export default AlarmEditor;
