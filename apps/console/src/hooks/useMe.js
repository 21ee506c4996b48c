import {useQuery} from '@tanstack/react-query';
import {SECOND} from '@telehealth/rules/dates';
import {api} from '../services/api.js';

const RETRY_MS = 5 * SECOND;

export const useMeQuery = () =>
  useQuery({
    queryKey: ['me'],
    queryFn: () => api.get('/api/me'),
    staleTime: Infinity,
    // A tab reloaded during an outage comes back by itself.
    refetchInterval: ({state}) => !state.data && RETRY_MS,
  });

// Pages are shown only once this has loaded.
export const useMe = () => useMeQuery().data;
