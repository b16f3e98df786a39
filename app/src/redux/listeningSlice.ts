import {createSlice} from '@reduxjs/toolkit';

export const listeningSlice = createSlice({name: 'listening', initialState: {}, reducers: {}});
