import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {channelRemoved} from './channelsSlice';

interface ListeningState {
  /** The channels whose Listen switch is on, the one used most lately last. */
  channelIds: string[];
}

const initialState: ListeningState = {channelIds: []};

function switchOff(state: ListeningState, {payload: channelId}: PayloadAction<string>): void {
  state.channelIds = state.channelIds.filter(id => id !== channelId);
}

export const listeningSlice = createSlice({
  name: 'listening',
  initialState,
  reducers: {
    listeningStarted(state, action: PayloadAction<string>) {
      switchOff(state, action);
      state.channelIds.push(action.payload);
    },
    listeningStopped: switchOff,
  },
  extraReducers: builder => builder.addCase(channelRemoved, switchOff),
  selectors: {
    selectListeningIds: state => state.channelIds,
    selectIsListening: (state, channelId: string) => state.channelIds.includes(channelId),
  },
});

export const {listeningStarted, listeningStopped} = listeningSlice.actions;
export const {selectIsListening, selectListeningIds} = listeningSlice.selectors;
