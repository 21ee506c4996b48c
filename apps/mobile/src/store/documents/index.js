import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'documents',
  // What the server has yet to acknowledge: documents added, and ids deleted.
  initialState: {pending: [], deletedIds: []},
  reducers: {
    documentQueued: (state, {payload: document}) => {
      state.pending.push(document);
    },
    pendingChanged: (state, {payload: {id, ...changes}}) => {
      const document = state.pending.find((other) => other.id === id);
      Object.assign(document ?? {}, changes);
    },
    pendingRemoved: (state, {payload: id}) => {
      state.pending = state.pending.filter((other) => other.id !== id);
    },
    // A pending one is deleted on the server too: its upload may have arrived.
    documentDeleted: (state, {payload: id}) => {
      state.pending = state.pending.filter((other) => other.id !== id);
      state.deletedIds.push(id);
    },
    deletionAcknowledged: (state, {payload: id}) => {
      state.deletedIds = state.deletedIds.filter((other) => other !== id);
    },
  },
});

export const {
  documentQueued,
  pendingChanged,
  pendingRemoved,
  documentDeleted,
  deletionAcknowledged,
} = slice.actions;

export default slice.reducer;
