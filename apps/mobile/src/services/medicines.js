import {api} from './api';
import {paged} from './paged';
import {KEEP_OFFLINE} from './queries';

const SAVED = '/api/saved-medicines';

export const medicineSearchQuery = (q) => ({
  queryKey: ['medicines', 'search', q],
  ...paged('/api/medicines', {q}),
});
export const medicineQuery = (id) => ({
  queryKey: ['medicines', id],
  queryFn: () => api.get(`/api/medicines/${id}`),
});
export const cheaperMedicinesQuery = (id) => ({
  queryKey: ['medicines', id, 'cheaper'],
  queryFn: () => api.get(`/api/medicines/${id}/cheaper`),
});
export const savedMedicinesQuery = {
  queryKey: ['savedMedicines'],
  queryFn: () => api.get(SAVED),
  ...KEEP_OFFLINE,
};

// Both answer with the new list.
export const saveMedicine = (id) => api.put(`${SAVED}/${id}`, {});
export const removeSavedMedicine = (id) => api.delete(`${SAVED}/${id}`);
