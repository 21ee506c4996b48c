import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  // With no language chosen, the app follows the phone.
  initialState: {language: null},
  reducers: {
    languageChosen: (state, {payload: language}) => {
      state.language = language;
    },
  },
});

export const {languageChosen} = slice.actions;
export default slice.reducer;
