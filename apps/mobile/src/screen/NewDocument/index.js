import {Problem} from '@telehealth/rules/problems';
import {
  DOCUMENT_KINDS,
  documentInput,
} from '@telehealth/rules/schemas/documents';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chips, Field, Screen, SubmitButton} from '../../components/Common';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {serverNow} from '../../services/clock';
import {addDocument} from '../../store/documents/actions';
import {formatDate} from '../../utils/format';
import FileChoice from './_Partials/FileChoice';
import {useAttachment} from './_Partials/useAttachment';

const NewDocument = ({route}) => {
  const {t} = useTranslation();
  const file = useAttachment();
  const form = useSchemaForm({
    schema: documentInput,
    defaultValues: {
      kind: route.params.kind,
      title: '',
      issuedOn: formatDate(serverNow()),
      issuer: '',
      notes: '',
    },
    onSubmit: async (fields) => {
      if (!file.attachment) {
        throw new Problem('file_required');
      }
      await addDocument(fields, file.attachment);
      leave();
    },
  });
  const {field: kind} = useController({control: form.control, name: 'kind'});
  const leave = useLeaveGuard(
    form.formState.isDirty || Boolean(file.attachment),
  );

  return (
    <Screen
      title={t('documents.add')}
      footer={
        <SubmitButton
          form={form}
          title={t('common.save')}
          loading={form.saving || file.picking}
        />
      }>
      <FileChoice
        {...file}
        attachFrom={(pick) => {
          form.clearErrors('root');
          file.attachFrom(pick);
        }}
      />
      <Chips
        label={t('documents.field.kind')}
        value={kind.value}
        onChange={kind.onChange}
        options={DOCUMENT_KINDS.map((value) => ({
          value,
          label: t(`documents.kind.${value}`),
        }))}
      />
      <Field
        form={form}
        name="title"
        label={t('documents.field.title')}
        next="issuedOn"
      />
      <Field
        form={form}
        name="issuedOn"
        kind="date"
        label={t('documents.field.issuedOn')}
        next="issuer"
      />
      <Field
        form={form}
        name="issuer"
        label={t('documents.field.issuer')}
        hint={t('documents.issuerHint')}
        next="notes"
      />
      <Field
        form={form}
        name="notes"
        multiline
        label={t('documents.field.notes')}
        hint={t('documents.notesHint')}
      />
    </Screen>
  );
};

export default NewDocument;
