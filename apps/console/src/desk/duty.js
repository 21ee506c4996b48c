import {api} from '../services/api.js';
import {refetch} from '../services/queryClient.js';

export const setDuty = async (onDuty) => {
  await api.put('/api/me/duty', {onDuty});
  await Promise.all(['me', 'queue'].map(refetch));
};
