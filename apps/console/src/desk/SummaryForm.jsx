import {Textarea} from '@mantine/core';
import {getHotkeyHandler} from '@mantine/hooks';
import {signInput} from '@telehealth/rules/schemas/care';
import {useTranslation} from 'react-i18next';
import {Field, Form} from '../components/Form.jsx';
import {useDraftForm} from '../hooks/useDraftForm.js';
import {refetch} from '../hooks/useLiveData.js';
import {useMe} from '../hooks/useMe.js';
import {notifyDone} from '../utils/notify.js';

// By member and channel, so that notes begun in a call are there at its wrap-up.
export const summaryDraftKey = (memberId, channel) =>
  `summary:${memberId}:${channel}`;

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
    <Form
      form={form}
      submitLabel={submitLabel}
      onCancel={onCancel}
      onKeyDown={submit && signOnShortcut}
      gap="sm">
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
    </Form>
  );
};
