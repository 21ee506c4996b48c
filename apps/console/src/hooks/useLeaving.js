import {useState} from 'react';
import {useFormState} from 'react-hook-form';

// `leave` closes a form, unless that would drop what was typed: then `question`
// holds the props of a DiscardDialog.
export const useLeaving = (form, onLeave) => {
  const {isDirty} = useFormState({control: form.control});
  const [asking, setAsking] = useState(false);
  return {
    // Typed, and kept in no draft.
    isAtRisk: isDirty && !form.draft,
    leave: () =>
      isDirty || form.draft?.exists() ? setAsking(true) : onLeave(),
    question: asking && {
      onClose: () => setAsking(false),
      onDiscard: () => {
        form.draft?.discard();
        onLeave();
      },
    },
  };
};
