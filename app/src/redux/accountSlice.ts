import {type PayloadAction, createAction, createSlice} from '@reduxjs/toolkit';

import type {Me, MyAccount, SessionEndReason} from '@earshot/protocol';

import type {FirstRunPermission} from '../permissions/firstRun';

/** Why the server ended a session. After an expiry the phone still knows whose it was. */
export interface SessionEnd {
  reason: SessionEndReason;
  me?: Me;
}

interface SignedIn {
  me: MyAccount;
  /** The permission that is being explained before Chats opens. */
  firstRunStep: FirstRunPermission | null;
}

type AccountState =
  | {phase: 'starting'}
  | {phase: 'signedOut'; end?: SessionEnd}
  | ({phase: 'signedIn'} & SignedIn)
  /** What is stored on the phone could not be opened. */
  | {phase: 'unreadable'};

/** Puts every slice that holds something of the employee's back to its start; see `store.ts`. */
export const phoneWiped = createAction('account/phoneWiped');

export const accountSlice = createSlice({
  name: 'account',
  initialState: (): AccountState => ({phase: 'starting'}),
  reducers: {
    signedIn: (_state, action: PayloadAction<SignedIn>): AccountState => ({
      phase: 'signedIn',
      ...action.payload,
    }),
    firstRunAdvanced(state, action: PayloadAction<FirstRunPermission | null>) {
      if (state.phase === 'signedIn') {
        state.firstRunStep = action.payload;
      }
    },
    meChanged(state, action: PayloadAction<MyAccount>) {
      if (state.phase === 'signedIn') {
        state.me = action.payload;
      }
    },
    signedOut: (_state, action: PayloadAction<SessionEnd | undefined>): AccountState => ({
      phase: 'signedOut',
      end: action.payload,
    }),
    storageFailed: (): AccountState => ({phase: 'unreadable'}),
  },
  selectors: {
    selectAccountPhase: state => state.phase,
    selectMe: state => (state.phase === 'signedIn' ? state.me : null),
    selectFirstRunStep: state => (state.phase === 'signedIn' ? state.firstRunStep : null),
    selectSessionEnd: state => (state.phase === 'signedOut' ? state.end : undefined),
  },
});

export const {signedIn, firstRunAdvanced, meChanged, signedOut, storageFailed} =
  accountSlice.actions;
export const {selectAccountPhase, selectMe, selectFirstRunStep, selectSessionEnd} =
  accountSlice.selectors;
