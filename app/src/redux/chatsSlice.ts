import {createSlice} from '@reduxjs/toolkit';

export const chatsSlice = createSlice({name: 'chats', initialState: {}, reducers: {}});
