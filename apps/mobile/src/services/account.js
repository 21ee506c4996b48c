import {api} from './api';
import {KEEP_OFFLINE} from './queries';

const withToken = (token) => ({headers: api.authHeaders(token)});

export const configQuery = {
  queryKey: ['config'],
  queryFn: () => api.get('/api/config'),
  ...KEEP_OFFLINE,
};
export const memberQuery = {
  queryKey: ['me'],
  queryFn: () => api.get('/api/me'),
  ...KEEP_OFFLINE,
};
// Under 'me', so that whatever refreshes the member refreshes the card.
export const cardQuery = {
  queryKey: ['me', 'card'],
  queryFn: () => api.get('/api/card'),
  ...KEEP_OFFLINE,
};

export const signIn = (input) => api.post('/api/auth/sign-in', input);
export const firstAccess = (input) => api.post('/api/auth/first-access', input);
export const requestResetCode = (input) =>
  api.post('/api/auth/forgot-password', input);
export const resetPassword = (input) =>
  api.post('/api/auth/reset-password', input);
export const fetchTokenHolder = (token) =>
  api.get('/api/me', undefined, withToken(token));
export const revokeToken = (token) =>
  api.post('/api/auth/sign-out', {}, withToken(token));

export const changePassword = (input) => api.post('/api/me/password', input);
export const proposeRecoveryEmail = (input) =>
  api.post('/api/me/recovery-email', input);
export const confirmRecoveryEmail = (input) =>
  api.post('/api/me/recovery-email/confirm', input);

export const fetchMyData = () => api.get('/api/me/export');
export const requestDeletion = () => api.post('/api/me/deletion-request');
export const withdrawDeletion = () => api.delete('/api/me/deletion-request');
