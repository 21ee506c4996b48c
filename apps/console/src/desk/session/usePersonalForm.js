import {useDraftForm} from '../../hooks/useDraftForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {personalDraftKey} from '../draftKeys.js';
import {personalPath} from './queries.js';

// `item` is 'consent', 'emergency-contact' or 'safety-plan'.
export const usePersonalForm = (memberId, item, {onSaved, ...options}) =>
  useDraftForm(personalDraftKey(memberId, item), {
    ...options,
    submit: (values) => api.put(`${personalPath(memberId)}/${item}`, values),
    onSuccess: () => refetch('sessions').then(onSaved),
  });
