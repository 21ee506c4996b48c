import {DISCLAIMER_VERSION} from '@telehealth/rules/schemas/care';
import {api} from './api';

export const availabilityQuery = {
  queryKey: ['availability'],
  queryFn: () => api.get('/api/availability'),
};

export const recordDisclaimer = (channel) =>
  api.post('/api/disclaimers', {channel, version: DISCLAIMER_VERSION});

export const listCalls = async () => (await api.get('/api/calls')).items;
export const requestCall = (kind) => api.post('/api/calls', {kind});
export const joinCall = (id) => api.post(`/api/calls/${id}/join`);
export const endCall = (id) => api.post(`/api/calls/${id}/hang-up`);
