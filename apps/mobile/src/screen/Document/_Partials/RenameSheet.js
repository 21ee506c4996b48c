import {documentInput} from '@telehealth/rules/schemas/documents';
import {useTranslation} from 'react-i18next';
import {Button, Field, Sheet, SubmitButton} from '../../../components/Common';
import {useSchemaForm} from '../../../hook/useSchemaForm';
import {renameDocument} from '../../../store/documents/actions';

const schema = documentInput.pick({title: true});

const RenameSheet = ({document, onClose}) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues: {title: document.title},
    onSubmit: async ({title}) => {
      await renameDocument(document.id, title);
      onClose();
    },
  });

  return (
    <Sheet
      title={t('documents.rename')}
      unsaved={form.formState.isDirty}
      onClose={onClose}>
      <Field
        form={form}
        name="title"
        label={t('documents.field.title')}
        autoFocus
        last
      />
      <SubmitButton form={form} title={t('common.save')} />
      <Button variant="text" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};

export default RenameSheet;
