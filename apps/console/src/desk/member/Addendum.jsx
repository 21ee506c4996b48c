import {Button, Textarea} from '@mantine/core';
import {addendumInput} from '@telehealth/rules/schemas/care';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {InlineForm} from '../../components/InlineForm.jsx';
import {useDraftForm} from '../../hooks/useDraftForm.js';
import {useInlineForm} from '../../hooks/useInlineForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

const AddendumForm = ({contact, draftKey, autoFocus, onClose}) => {
  const {t} = useTranslation();
  const form = useDraftForm(draftKey, {
    schema: addendumInput,
    defaultValues: {text: ''},
    submit: (values) => api.post(`/api/contacts/${contact.id}/addenda`, values),
    onSuccess: () => refetch('record').then(onClose),
  });
  return (
    <InlineForm
      form={form}
      submitLabel={t('record.signAddendum')}
      onCancel={onClose}>
      <Field
        name="text"
        as={Textarea}
        label={t('record.addendum')}
        autosize
        minRows={2}
        autoFocus={autoFocus}
      />
    </InlineForm>
  );
};

export const AddAddendum = ({contact}) => {
  const {t} = useTranslation();
  const draftKey = `addendum:${contact.id}`;
  const {isOpen, autoFocus, close, opener} = useInlineForm(draftKey);
  return isOpen ? (
    <AddendumForm
      contact={contact}
      draftKey={draftKey}
      autoFocus={autoFocus}
      onClose={close}
    />
  ) : (
    <Button variant="subtle" size="compact-sm" ml="auto" {...opener}>
      {t('record.addAddendum')}
    </Button>
  );
};
