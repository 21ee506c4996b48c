import {useQuery} from '@tanstack/react-query';
import {MINUTE} from '@telehealth/rules/dates';
import {api} from '../../services/api.js';

export const useMember = (id) =>
  useQuery({
    queryKey: ['member', id],
    queryFn: () => api.get(`/api/members/${id}`),
  });

// Each read is logged for the member, so moving between chats does not repeat it.
export const useRecord = (id, options) =>
  useQuery({
    queryKey: ['record', id],
    queryFn: () => api.get(`/api/members/${id}/record`),
    staleTime: 5 * MINUTE,
    refetchOnReconnect: false,
    ...options,
  });
