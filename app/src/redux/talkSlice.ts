import {createSlice} from '@reduxjs/toolkit';

export const talkSlice = createSlice({name: 'talk', initialState: {}, reducers: {}});
