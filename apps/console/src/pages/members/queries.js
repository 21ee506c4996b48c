import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {MEMBERS_PER_PAGE} from '@telehealth/rules/schemas/members';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

export const MEMBERS = '/api/admin/members';

export const useMembers = ({q, show: status, page}) =>
  useQuery({
    queryKey: ['adminMembers', q, status, page],
    queryFn: ({signal}) =>
      api.get(
        MEMBERS,
        {q, status: status || undefined, offset: (page - 1) * MEMBERS_PER_PAGE},
        {signal},
      ),
    placeholderData: keepPreviousData,
  });

export const useDeletionRequests = () =>
  useQuery({
    queryKey: ['deletionRequests'],
    queryFn: () => api.get('/api/deletion-requests'),
  });

export const refreshMembers = () =>
  Promise.all(['adminMembers', 'deletionRequests', 'changes'].map(refetch));
