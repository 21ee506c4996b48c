import {refetch} from '../hooks/useLiveData.js';
import {api} from '../services/api.js';

export const setDuty = async (onDuty) => {
  await api.put('/api/me/duty', {onDuty});
  await Promise.all(['me', 'queue'].map(refetch));
};
