import {createAction, createSlice} from '@reduxjs/toolkit';

// Resets every slice that belongs to the signed-in member.
export const accountWiped = createAction('account/wiped');

const slice = createSlice({
  name: 'account',
  // `loginId` says whose data the phone holds. It outlives an expired token.
  initialState: {loginId: null, recoveryInviteDismissed: false},
  reducers: {
    accountOpened: (state, {payload: loginId}) => {
      state.loginId = loginId;
    },
    recoveryInviteDismissed: (state) => {
      state.recoveryInviteDismissed = true;
    },
  },
});

export const {accountOpened, recoveryInviteDismissed} = slice.actions;
export default slice.reducer;
