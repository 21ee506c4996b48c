import {api} from './api';

// The key that the server's `stale` announcement names.
export const RECORD_KEY = ['record'];

export const recordQuery = (memberId) => ({
  queryKey: [...RECORD_KEY, memberId],
  queryFn: () => api.get(`/api/members/${memberId}/record`),
});
export const readersQuery = (memberId) => ({
  queryKey: [...RECORD_KEY, memberId, 'reads'],
  queryFn: () => api.get(`/api/members/${memberId}/record-reads`),
});

export const updateEntry = (id, entry) => api.put(`/api/entries/${id}`, entry);

// A retry after a lost answer gets the first try back, perhaps since edited.
export const addEntry = async (memberId, id, entry) => {
  const stored = await api.post(`/api/members/${memberId}/entries`, {
    ...entry,
    id,
  });
  if (
    Object.keys(entry).some((key) => (stored[key] ?? '') !== (entry[key] ?? ''))
  ) {
    await updateEntry(id, entry);
  }
};

export const deleteEntry = (id) => api.delete(`/api/entries/${id}`);
