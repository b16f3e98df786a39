import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {MicrophoneState} from '@earshot/protocol';

import {type Call, NO_CALL, isLive} from '../calls/callMachine';

interface CallSliceState {
  current: Call;
  isMinimised: boolean;
  isMuted: boolean;
  isOnLoudspeaker: boolean;
  isLinkWeak: boolean;
  /** A cellular call or another app has the phone's audio. It can outlast a call. */
  isInterrupted: boolean;
}

const AS_A_CALL_BEGINS = {
  isMinimised: false,
  isMuted: false,
  isOnLoudspeaker: false,
  isLinkWeak: false,
};

const initialState: CallSliceState = {current: NO_CALL, isInterrupted: false, ...AS_A_CALL_BEGINS};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callChanged(state, {payload: current}: PayloadAction<Call>) {
      const isNew = current.phase === 'calling' || current.phase === 'incoming';
      return isNew ? {...state, current, ...AS_A_CALL_BEGINS} : {...state, current};
    },
    callMinimised(state, action: PayloadAction<boolean>) {
      state.isMinimised = action.payload;
    },
    callMuted(state, action: PayloadAction<boolean>) {
      state.isMuted = action.payload;
    },
    loudspeakerSwitched(state, action: PayloadAction<boolean>) {
      state.isOnLoudspeaker = action.payload;
    },
    callLinkWeakened(state, action: PayloadAction<boolean>) {
      state.isLinkWeak = action.payload;
    },
    audioInterrupted(state, action: PayloadAction<boolean>) {
      state.isInterrupted = action.payload;
    },
  },
  selectors: {
    selectCall: state => state.current,
    /** From the first ring, in either direction, until the call ends. */
    selectHasLiveCall: state => isLive(state.current),
    /** This phone has placed or accepted a call, which has the microphone until it ends. */
    selectIsOnCall: state => isLive(state.current) && state.current.phase !== 'incoming',
    selectIsCallOnScreen: state => state.current.phase !== 'idle' && !state.isMinimised,
    selectIsMuted: state => state.isMuted,
    selectIsOnLoudspeaker: state => state.isOnLoudspeaker,
    selectIsCallLinkWeak: state => state.isLinkWeak,
    selectCallMicrophone(state): MicrophoneState {
      if (state.isInterrupted) {
        return 'held';
      }
      return state.isMuted ? 'muted' : 'on';
    },
  },
});

export const {
  audioInterrupted,
  callChanged,
  callLinkWeakened,
  callMinimised,
  callMuted,
  loudspeakerSwitched,
} = callSlice.actions;

export const {
  selectCall,
  selectCallMicrophone,
  selectHasLiveCall,
  selectIsCallLinkWeak,
  selectIsCallOnScreen,
  selectIsMuted,
  selectIsOnCall,
  selectIsOnLoudspeaker,
} = callSlice.selectors;
