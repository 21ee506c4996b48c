import {useDraftForm} from '../../hooks/useDraftForm.js';
import {refetch} from '../../hooks/useLiveData.js';
import {api} from '../../services/api.js';
import {personalPath} from './queries.js';

export const personalDraftKey = (memberId, item) => `${item}:${memberId}`;

// `item` is 'consent', 'emergency-contact' or 'safety-plan'.
export const usePersonalForm = (memberId, item, {onSaved, ...options}) =>
  useDraftForm(personalDraftKey(memberId, item), {
    ...options,
    submit: (values) => api.put(`${personalPath(memberId)}/${item}`, values),
    onSuccess: () => refetch('sessions').then(onSaved),
  });
