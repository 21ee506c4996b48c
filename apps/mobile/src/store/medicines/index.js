import {createSlice} from '@reduxjs/toolkit';
import {fold} from '@telehealth/rules/text';

const MAX_RECENT = 8;

const slice = createSlice({
  name: 'medicines',
  initialState: {recentSearches: []},
  reducers: {
    searchRemembered: (state, {payload: text}) => {
      // "losartana" takes the place of an earlier "losar".
      const others = state.recentSearches.filter(
        (earlier) => !fold(text).startsWith(fold(earlier)),
      );
      state.recentSearches = [text, ...others].slice(0, MAX_RECENT);
    },
    searchesCleared: (state) => {
      state.recentSearches = [];
    },
  },
});

export const selectRecentSearches = (state) => state.medicines.recentSearches;

export const {searchRemembered, searchesCleared} = slice.actions;
export default slice.reducer;
