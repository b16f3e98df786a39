import {type PayloadAction, createAction, createSlice} from '@reduxjs/toolkit';

import type {Me} from '@earshot/protocol';

type AccountState = {phase: 'starting'} | {phase: 'signedOut'} | {phase: 'signedIn'; me: Me};

/** Puts every slice that holds something of the employee's back to its start; see `store.ts`. */
export const phoneWiped = createAction('account/phoneWiped');

export const accountSlice = createSlice({
  name: 'account',
  initialState: {phase: 'starting'} as AccountState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Me>) => ({
      phase: 'signedIn' as const,
      me: action.payload,
    }),
    signedOut: () => ({phase: 'signedOut' as const}),
  },
  selectors: {
    selectAccountPhase: state => state.phase,
    selectMe: state => (state.phase === 'signedIn' ? state.me : null),
  },
});

export const {signedIn, signedOut} = accountSlice.actions;
export const {selectAccountPhase, selectMe} = accountSlice.selectors;
