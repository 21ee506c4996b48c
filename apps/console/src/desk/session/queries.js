import {useQuery} from '@tanstack/react-query';
import {useMe} from '../../hooks/useMe.js';
import {api} from '../../services/api.js';

// The psychologist's own, oldest first: from yesterday on, or by `filter`.
export const useSessions = (filter = {}) =>
  useQuery({
    queryKey: ['sessions', filter],
    queryFn: async () => (await api.get('/api/sessions', filter)).items,
    enabled: useMe().role === 'psychologist',
  });

export const useSlots = () =>
  useQuery({
    queryKey: ['sessions', 'slots'],
    queryFn: async () => (await api.get('/api/sessions/slots')).items,
  });

export const useSchedule = () =>
  useQuery({
    queryKey: ['sessions', 'schedule'],
    queryFn: () => api.get('/api/me/schedule'),
  });

export const personalPath = (memberId) => `/api/members/${memberId}/psychology`;

// Consent, emergency contact and safety plan.
export const usePersonal = (memberId) =>
  useQuery({
    queryKey: ['sessions', 'personal', memberId],
    queryFn: () => api.get(personalPath(memberId)),
  });
