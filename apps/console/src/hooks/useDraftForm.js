import {useEffect} from 'react';
import {readDraft, saveDraft} from '../services/tabStorage.js';
import {useApiForm} from './useApiForm.js';

// A useApiForm whose text survives a reload until it is submitted. Key its
// component by `draftKey`.
export const useDraftForm = (
  draftKey,
  {defaultValues, onSuccess, ...options},
) => {
  const form = useApiForm({
    ...options,
    defaultValues: {...defaultValues, ...readDraft(draftKey)},
    onSuccess: async (...result) => {
      saveDraft(draftKey, null);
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
  return form;
};
