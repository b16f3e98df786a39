import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {NetworkState} from '../device/types';

interface ConnectionState {
  /** `starting` lasts until the first try to connect has ended, one way or the other. */
  link: 'starting' | 'online' | 'offline';
  network: NetworkState;
  isInFront: boolean;
}

const initialState: ConnectionState = {
  link: 'starting',
  network: {isConnected: true, isWifi: false},
  isInFront: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    linkChanged(state, action: PayloadAction<ConnectionState['link']>) {
      state.link = action.payload;
    },
    networkChanged(state, action: PayloadAction<NetworkState>) {
      state.network.isConnected = action.payload.isConnected;
      state.network.isWifi = action.payload.isWifi;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInFront = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.link === 'online',
    selectIsOffline: state => state.link === 'offline',
    selectNetwork: state => state.network,
    selectIsInFront: state => state.isInFront,
  },
});

export const {linkChanged, networkChanged, foregroundChanged} = connectionSlice.actions;
export const {selectIsOnline, selectIsOffline, selectNetwork, selectIsInFront} =
  connectionSlice.selectors;
