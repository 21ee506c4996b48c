import {Textarea} from '@mantine/core';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {entryInput} from '@telehealth/rules/schemas/record';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/DateField.jsx';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

// A new entry already has its id, so a retry adds it once.
export const EntryDialog = ({
  entry: {id, memberId, isNew, kind, name, date, detail},
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: entryInput,
    defaultValues: {kind, name, detail, date: formatCalendarDate(date)},
    submit: (values) =>
      isNew
        ? api.post(`/api/members/${memberId}/entries`, {...values, id})
        : api.put(`/api/entries/${id}`, values),
    onSuccess: () => refetch('record').then(onClose),
  });
  return (
    <FormDialog
      form={form}
      size="md"
      title={t(isNew ? `record.add.${kind}` : 'record.editEntry')}
      onClose={onClose}>
      <Field name="name" label={t('fields.name')} required data-autofocus />
      <DateField name="date" label={t('record.date')} required />
      <Field
        name="detail"
        as={Textarea}
        label={t('record.detail')}
        autosize
        minRows={3}
      />
    </FormDialog>
  );
};
