import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

export interface Settings {
  notificationSounds: boolean;
  /** Media waits for Wi-Fi or a tap. */
  dataSaver: boolean;
  /** Android holds the connection in a foreground service. */
  stayReachable: boolean;
}

const initialState: Settings = {notificationSounds: true, dataSaver: false, stayReachable: true};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
