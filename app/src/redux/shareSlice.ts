import {createSlice} from '@reduxjs/toolkit';

export const shareSlice = createSlice({name: 'share', initialState: {}, reducers: {}});
