import {createSlice} from '@reduxjs/toolkit';

export const channelsSlice = createSlice({name: 'channels', initialState: {}, reducers: {}});
