import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({name: 'documents', initialState: {}, reducers: {}});

export default slice.reducer;
