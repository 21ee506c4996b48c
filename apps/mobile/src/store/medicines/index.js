import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({name: 'medicines', initialState: {}, reducers: {}});

export default slice.reducer;
