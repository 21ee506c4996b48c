import {useEffect} from 'react';
import {readDraft, saveDraft} from '../services/tabStorage.js';
import {useApiForm} from './useApiForm.js';

// A useApiForm whose text survives a reload until it is submitted or discarded.
// Key its component by `draftKey`.
export const useDraftForm = (
  draftKey,
  {defaultValues, onSuccess, ...options},
) => {
  const draft = {
    exists: () => Boolean(readDraft(draftKey)),
    discard: () => saveDraft(draftKey, null),
  };
  const form = useApiForm({
    ...options,
    defaultValues: {...defaultValues, ...readDraft(draftKey)},
    onSuccess: async (...result) => {
      draft.discard();
      await onSuccess?.(...result);
    },
  });
  const {watch} = form;
  useEffect(
    () =>
      watch((values, {type}) => {
        if (type === 'change') {
          saveDraft(draftKey, Object.values(values).some(Boolean) && values);
        }
      }).unsubscribe,
    [watch, draftKey],
  );
  return {...form, draft};
};
