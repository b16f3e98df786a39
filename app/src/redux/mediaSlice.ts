import {createSlice} from '@reduxjs/toolkit';

export const mediaSlice = createSlice({name: 'media', initialState: {}, reducers: {}});
