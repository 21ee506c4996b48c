import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({name: 'chat', initialState: {}, reducers: {}});

export default slice.reducer;
