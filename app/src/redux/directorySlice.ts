import {createSlice} from '@reduxjs/toolkit';

export const directorySlice = createSlice({name: 'directory', initialState: {}, reducers: {}});
