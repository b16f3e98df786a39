import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {TransmissionRef} from '@earshot/protocol';

import {NO_TALK, type Talk, isActive} from '../walkieTalkie/talkMachine';
import {channelRemoved} from './channelsSlice';

export interface Playing extends TransmissionRef {
  /** False for a replay. */
  isLive: boolean;
}

interface Playback {
  playing: Playing | null;
  /** The live transmissions that are playing or waiting their turn. */
  queuedIds: string[];
}

interface OpenChannel {
  channelId: string;
  isOnLoudspeaker: boolean;
}

interface TalkState extends Playback {
  current: Talk;
  /** The replay that is loading, waiting or playing. */
  replayId: string | null;
  /** Emergencies and one-to-one calls that the person has yet to attend to, one for a channel. */
  alerts: TransmissionRef[];
  isSirenSounding: boolean;
  /** The channel whose screen is on top. */
  openChannel: OpenChannel | null;
}

const initialState: TalkState = {
  current: NO_TALK,
  playing: null,
  queuedIds: [],
  replayId: null,
  alerts: [],
  isSirenSounding: false,
  openChannel: null,
};

function dropAlert(state: TalkState, {payload: channelId}: PayloadAction<string>): void {
  state.alerts = state.alerts.filter(alert => alert.channelId !== channelId);
}

export const talkSlice = createSlice({
  name: 'talk',
  initialState,
  reducers: {
    talkChanged(state, action: PayloadAction<Talk>) {
      state.current = action.payload;
    },
    playbackChanged: (state, action: PayloadAction<Playback>) => ({...state, ...action.payload}),
    replayChanged(state, action: PayloadAction<string | null>) {
      state.replayId = action.payload;
    },
    alertRaised(state, {payload: alert}: PayloadAction<TransmissionRef>) {
      const earlier = state.alerts.find(each => each.channelId === alert.channelId);
      if (alert.isEmergency || !earlier?.isEmergency) {
        state.alerts = [alert, ...state.alerts.filter(each => each !== earlier)];
      }
    },
    alertDismissed: dropAlert,
    sirenSounding(state, action: PayloadAction<boolean>) {
      state.isSirenSounding = action.payload;
    },
    openChannelChanged(state, action: PayloadAction<OpenChannel | null>) {
      state.openChannel = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(channelRemoved, dropAlert),
  selectors: {
    selectTalk: state => state.current,
    /** The microphone is open for Talk. */
    selectIsTransmitting: state => isActive(state.current),
    selectPlaying: state => state.playing,
    selectQueuedIds: state => state.queuedIds,
    selectReplayId: state => state.replayId,
    /** Newest first. */
    selectTalkAlerts: state => state.alerts,
    selectIsSirenSounding: state => state.isSirenSounding,
    selectOpenChannel: state => state.openChannel,
  },
});

export const {
  alertDismissed,
  alertRaised,
  openChannelChanged,
  playbackChanged,
  replayChanged,
  sirenSounding,
  talkChanged,
} = talkSlice.actions;

export const {
  selectIsSirenSounding,
  selectIsTransmitting,
  selectOpenChannel,
  selectPlaying,
  selectQueuedIds,
  selectReplayId,
  selectTalk,
  selectTalkAlerts,
} = talkSlice.selectors;
