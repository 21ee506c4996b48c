import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({name: 'alarms', initialState: {}, reducers: {}});

export default slice.reducer;
