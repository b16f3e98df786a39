import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Subject} from '@earshot/protocol';

interface AlertsState {
  /** The chat whose screen is on top of the stack. */
  focusedChatId: string | null;
  /** What a tapped notification was about, until there is a navigator to open it. */
  tapped: Subject | null;
}

const initialState: AlertsState = {focusedChatId: null, tapped: null};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    chatFocused(state, action: PayloadAction<string>) {
      state.focusedChatId = action.payload;
    },
    chatBlurred(state, action: PayloadAction<string>) {
      if (state.focusedChatId === action.payload) {
        state.focusedChatId = null;
      }
    },
    noticeTapped(state, action: PayloadAction<Subject>) {
      state.tapped = action.payload;
    },
    tapFollowed(state) {
      state.tapped = null;
    },
  },
  selectors: {
    selectFocusedChatId: state => state.focusedChatId,
    selectTapped: state => state.tapped,
  },
});

export const {chatBlurred, chatFocused, noticeTapped, tapFollowed} = alertsSlice.actions;
export const {selectFocusedChatId, selectTapped} = alertsSlice.selectors;
