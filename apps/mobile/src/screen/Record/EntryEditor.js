import {useMutation} from '@tanstack/react-query';
import {entryInput} from '@telehealth/rules/schemas/record';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  Button,
  Field,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {queryClient} from '../../services/queries';
import {
  RECORD_KEY,
  addEntry,
  deleteEntry,
  updateEntry,
} from '../../services/record';
import {confirm, toast} from '../../utils/feedback';
import {formatDate} from '../../utils/format';
import {toastProblem} from '../../utils/problems';

const EntryEditor = ({route}) => {
  const {t} = useTranslation();
  const {kind, entry} = route.params;
  const member = useMember();
  // The same id on every try, so that a retry can't add the entry twice.
  const [newId] = useState(() => uuid.v4());

  const form = useSchemaForm({
    schema: entryInput,
    defaultValues: {
      kind,
      name: entry?.name ?? '',
      date: entry ? formatDate(entry.date) : '',
      detail: entry?.detail ?? '',
    },
    fieldOf: {date_in_future: 'date'},
    onSubmit: async (values) => {
      await (entry
        ? updateEntry(entry.id, values)
        : addEntry(member.id, newId, values));
      finish('entry.saved');
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const finish = (message) => {
    queryClient.invalidateQueries({queryKey: RECORD_KEY});
    toast(t(message));
    leave();
  };

  const removal = useMutation({
    mutationFn: () => deleteEntry(entry.id),
    onSuccess: () => finish('entry.deleted'),
    onError: toastProblem,
  });
  const askToRemove = async () => {
    const title = t('entry.deleteTitle', {name: entry.name});
    if (
      await confirm({title, confirmLabel: t('common.delete'), danger: true})
    ) {
      removal.mutate();
    }
  };

  return (
    <Screen title={t(`record.${kind}.${entry ? 'edit' : 'add'}`)}>
      <Field
        form={form}
        name="name"
        label={t(`record.${kind}.name`)}
        next="date"
      />
      <Field
        form={form}
        name="date"
        kind="date"
        label={t('entry.date')}
        next="detail"
      />
      <Field form={form} name="detail" label={t('entry.detail')} multiline />
      <Text variant="caption">{t('entry.notice')}</Text>
      <SubmitButton form={form} title={t('common.save')} />
      {entry && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          title={t('common.delete')}
          loading={removal.isPending}
          onPress={askToRemove}
        />
      )}
    </Screen>
  );
};

export default EntryEditor;
