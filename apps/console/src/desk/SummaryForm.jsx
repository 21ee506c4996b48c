import {Textarea} from '@mantine/core';
import {getHotkeyHandler} from '@mantine/hooks';
import {signInput} from '@telehealth/rules/schemas/care';
import {useTranslation} from 'react-i18next';
import {Field} from '../components/Field.jsx';
import {InlineForm} from '../components/InlineForm.jsx';
import {useDraftForm} from '../hooks/useDraftForm.js';
import {useMe} from '../hooks/useMe.js';
import {refetch} from '../services/queryClient.js';
import {notifyDone} from '../utils/notify.js';

// Without `submit` it only keeps the draft. Key it by `draftKey`.
export const SummaryForm = ({
  draftKey,
  submit,
  submitLabel,
  onSigned,
  onCancel,
  autoFocus = Boolean(submit),
  children,
}) => {
  const {t} = useTranslation();
  const form = useDraftForm(draftKey, {
    schema: signInput,
    defaultValues: {summary: '', guidance: '', safetyNote: ''},
    submit,
    onSuccess: async () => {
      notifyDone(t('queue.signed'));
      onSigned?.();
      await Promise.all(['queue', 'record'].map(refetch));
    },
  });
  const signOnShortcut = getHotkeyHandler([
    ['mod+Enter', (event) => event.target.form.requestSubmit()],
  ]);
  return (
    <InlineForm
      form={form}
      submitLabel={submitLabel}
      onCancel={onCancel}
      onKeyDown={submit && signOnShortcut}>
      <Field
        name="summary"
        as={Textarea}
        label={t('queue.summary')}
        description={t(
          useMe().role === 'psychologist'
            ? 'session.summaryHelp'
            : 'queue.summaryHelp',
        )}
        autosize
        minRows={4}
        autoFocus={autoFocus}
        required
      />
      <Field
        name="guidance"
        as={Textarea}
        label={t('queue.guidance')}
        autosize
        minRows={2}
      />
      {children}
    </InlineForm>
  );
};
