import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'chat',
  // `drafts` holds {text, photo} by thread.
  initialState: {outbox: [], drafts: {}},
  reducers: {
    outboxChanged: (state, {payload: items}) => {
      state.outbox = items;
    },
    draftChanged: ({drafts}, {payload: {threadId, ...changes}}) => {
      drafts[threadId] = {...drafts[threadId], ...changes};
      if (!drafts[threadId].text && !drafts[threadId].photo) {
        delete drafts[threadId];
      }
    },
  },
});

export const {outboxChanged, draftChanged} = slice.actions;
export default slice.reducer;
