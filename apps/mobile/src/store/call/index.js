import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({name: 'call', initialState: {}, reducers: {}});

export default slice.reducer;
