import {useQuery} from '@tanstack/react-query';
import {api} from '../services/api.js';

export const useMeQuery = () =>
  useQuery({
    queryKey: ['me'],
    queryFn: () => api.get('/api/me'),
    staleTime: Infinity,
  });

// Pages are shown only once this has loaded.
export const useMe = () => useMeQuery().data;
