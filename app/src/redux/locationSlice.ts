import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Instant, LocationChanges, LocationShare} from '@earshot/protocol';

export interface OwnShare {
  id: string;
  /** Both are null for a share until turned off. */
  durationMs: number | null;
  expiresAt: Instant | null;
}

interface LocationState {
  /** What this phone is sharing. */
  own: OwnShare | null;
  /** This phone has stopped sharing, and `locations` has not heard from the server since. */
  isOwnPinLeaving: boolean;
  isMapOpen: boolean;
  phase: 'loading' | 'failed' | 'ready';
  /** Kept current only while the map is open. */
  locations: LocationShare[];
}

const initialState: LocationState = {
  own: null,
  isOwnPinLeaving: false,
  isMapOpen: false,
  phase: 'loading',
  locations: [],
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    ownShareChanged(state, {payload}: PayloadAction<OwnShare | null>) {
      if (state.own && !payload) {
        state.isOwnPinLeaving = true;
      }
      state.own = payload;
    },
    mapShown(state, {payload}: PayloadAction<boolean>) {
      state.isMapOpen = payload;
    },
    locationsRead(state, {payload}: PayloadAction<LocationShare[]>) {
      state.phase = 'ready';
      state.locations = payload;
      state.isOwnPinLeaving = false;
    },
    locationsChanged(state, {payload: {locations, goneIds}}: PayloadAction<LocationChanges>) {
      const changedIds = new Set([...goneIds, ...locations.map(each => each.employeeId)]);
      const unchanged = state.locations.filter(each => !changedIds.has(each.employeeId));
      state.locations = [...unchanged, ...locations];
      state.isOwnPinLeaving = false;
    },
    locationsFailed(state) {
      state.phase = 'failed';
    },
  },
  selectors: {
    selectOwnShare: state => state.own,
    selectIsOwnPinLeaving: state => state.isOwnPinLeaving,
    selectIsMapOpen: state => state.isMapOpen,
    selectLocationsPhase: state => state.phase,
    selectLocations: state => state.locations,
    selectLocationOf: (state, employeeId: string) =>
      state.locations.find(each => each.employeeId === employeeId),
  },
});

export const {ownShareChanged, mapShown, locationsRead, locationsChanged, locationsFailed} =
  locationSlice.actions;
export const {
  selectOwnShare,
  selectIsOwnPinLeaving,
  selectIsMapOpen,
  selectLocationsPhase,
  selectLocations,
  selectLocationOf,
} = locationSlice.selectors;
