import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {PermissionKind} from '../device/types';

interface PermissionState {
  /** The permission whose refusal is being explained. */
  refused: PermissionKind | null;
}

const initialState: PermissionState = {refused: null};

export const permissionSlice = createSlice({
  name: 'permission',
  initialState,
  reducers: {
    permissionRefused: (_state, action: PayloadAction<PermissionKind>) => ({
      refused: action.payload,
    }),
    refusalDismissed: () => initialState,
  },
  selectors: {
    selectRefusedPermission: state => state.refused,
  },
});

export const {permissionRefused, refusalDismissed} = permissionSlice.actions;
export const {selectRefusedPermission} = permissionSlice.selectors;
