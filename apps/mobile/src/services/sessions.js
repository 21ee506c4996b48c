import {api} from './api';
import {KEEP_OFFLINE, queryClient} from './queries';

const itemsOf = async (url, params) => (await api.get(url, params)).items;

// Every key starts with 'sessions', which the server announces as stale.
export const sessionsQuery = {
  queryKey: ['sessions', 'mine'],
  queryFn: () => itemsOf('/api/sessions'),
  ...KEEP_OFFLINE,
};

export const psychologistsQuery = {
  queryKey: ['sessions', 'psychologists'],
  queryFn: () => itemsOf('/api/psychologists'),
};

export const slotsQuery = (psychologistId) => ({
  queryKey: ['sessions', 'slots', psychologistId],
  queryFn: () => itemsOf('/api/sessions/slots', {psychologistId}),
});

const personalPath = (memberId) => `/api/members/${memberId}/psychology`;

// Consent, emergency contact and safety plan.
export const personalQuery = (memberId) => ({
  queryKey: ['sessions', 'personal'],
  queryFn: () => api.get(personalPath(memberId)),
  enabled: Boolean(memberId),
  ...KEEP_OFFLINE,
});

// A refusal is news too: the slot has gone, or the session has moved on.
const thenRefresh = (request) =>
  request.finally(() => {
    queryClient.invalidateQueries({queryKey: ['sessions']});
  });

export const bookSession = (input) =>
  thenRefresh(api.post('/api/sessions', input));

export const moveSession = (id, input) =>
  thenRefresh(api.post(`/api/sessions/${id}/reschedule`, input));

export const cancelSession = (id, scope) =>
  thenRefresh(api.post(`/api/sessions/${id}/cancel`, {scope}));

export const joinSession = async (id) =>
  (await thenRefresh(api.post(`/api/sessions/${id}/join`))).call;

const keepPersonal = (personal) =>
  queryClient.setQueryData(personalQuery().queryKey, personal);

export const giveConsent = (memberId, input) =>
  api.put(`${personalPath(memberId)}/consent`, input).then(keepPersonal);

export const saveEmergencyContact = (memberId, contact) => {
  const url = `${personalPath(memberId)}/emergency-contact`;
  return (contact ? api.put(url, contact) : api.delete(url)).then(keepPersonal);
};
