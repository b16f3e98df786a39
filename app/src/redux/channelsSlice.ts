import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {
  type Floor,
  MAX_MISSED_LISTED,
  type MemberChannel,
  type PttChannel,
  type ServerEvents,
  TRANSMISSIONS_PER_PAGE,
  type Transmission,
  type TransmissionsPage,
} from '@earshot/protocol';

interface ChannelsState {
  /** `ready` once the list has been fetched, now or on an earlier run. */
  phase: 'loading' | 'failed' | 'ready';
  byId: Record<string, MemberChannel>;
  /** Only of channels that have been opened. */
  histories: Record<string, TransmissionsPage>;
}

type LiveState = Pick<MemberChannel, 'floor' | 'listenerCount' | 'someListenerIds'>;
type LoadedPage = TransmissionsPage & {channelId: string; before?: string};

const initialState: ChannelsState = {phase: 'loading', byId: {}, histories: {}};

function silence(channelId: string): LiveState {
  const floor = {channelId, speakerId: null, streamId: null};
  return {floor, listenerCount: 0, someListenerIds: []};
}

function addMissed(channel: MemberChannel, transmission: Transmission): void {
  const {channelId, transmissionId, speakerId, isEmergency} = transmission;
  channel.missed = channel.missed
    .filter(each => each.transmissionId !== transmissionId)
    .concat({channelId, transmissionId, speakerId, isEmergency})
    .slice(-MAX_MISSED_LISTED);
}

/** The oldest makes room, so that a day of listening does not fill the store. */
function addNewest(history: TransmissionsPage, transmission: Transmission): void {
  const {transmissions} = history;
  if (transmissions.some(each => each.transmissionId === transmission.transmissionId)) {
    return;
  }
  transmissions.unshift(transmission);
  if (transmissions.length > TRANSMISSIONS_PER_PAGE) {
    transmissions.pop();
    history.hasMore = true;
  }
}

/** Each of the server's events can be applied twice with no harm; see `ChannelFeed`. */
export const channelsSlice = createSlice({
  name: 'channels',
  initialState,
  reducers: {
    channelsLoaded(state, {payload: channels}: PayloadAction<MemberChannel[]>) {
      state.phase = 'ready';
      state.byId = Object.fromEntries(channels.map(channel => [channel.id, channel]));
    },
    channelsLoadFailed(state) {
      state.phase = state.phase === 'ready' ? 'ready' : 'failed';
    },
    /** Offline, nobody can tell who is speaking or listening. */
    liveStateLost(state) {
      Object.values(state.byId).forEach(channel => Object.assign(channel, silence(channel.id)));
    },
    channelChanged(state, {payload: changed}: PayloadAction<PttChannel>) {
      const known = state.byId[changed.id] ?? {
        ...silence(changed.id),
        lastTalkedAt: null,
        missed: [],
      };
      state.byId[changed.id] = {
        ...known,
        ...changed,
        missed: changed.keepsHistory ? known.missed : [],
      };
      for (const transmission of state.histories[changed.id]?.transmissions ?? []) {
        transmission.hasRecording &&= changed.keepsHistory;
      }
    },
    channelRemoved(state, {payload: channelId}: PayloadAction<string>) {
      delete state.byId[channelId];
      delete state.histories[channelId];
    },
    floorChanged(state, {payload: floor}: PayloadAction<Floor>) {
      const channel = state.byId[floor.channelId];
      if (channel) {
        channel.floor = floor;
      }
    },
    audienceChanged(state, {payload}: PayloadAction<ServerEvents['ptt.audience']>) {
      const channel = state.byId[payload.channelId];
      if (channel) {
        channel.listenerCount = payload.listenerCount;
        channel.someListenerIds = payload.someListenerIds;
      }
    },
    historyLoaded(state, {payload: {channelId, before, ...page}}: PayloadAction<LoadedPage>) {
      const history = state.histories[channelId];
      if (!before) {
        state.histories[channelId] = page;
      } else if (history?.transmissions.at(-1)?.transmissionId === before) {
        history.transmissions.push(...page.transmissions);
        history.hasMore = page.hasMore;
      }
    },
    transmissionStored(state, action: PayloadAction<{transmission: Transmission; isOwn: boolean}>) {
      const {transmission, isOwn} = action.payload;
      const channel = state.byId[transmission.channelId];
      const history = state.histories[transmission.channelId];
      if (!channel) {
        return;
      }
      channel.lastTalkedAt = transmission.startedAt;
      if (transmission.hasRecording && !isOwn) {
        addMissed(channel, transmission);
      }
      if (history) {
        addNewest(history, transmission);
      }
    },
    noLongerMissed(state, {payload}: PayloadAction<ServerEvents['ptt.noted']>) {
      const channel = state.byId[payload.channelId];
      if (channel) {
        channel.missed = channel.missed.filter(
          each => each.transmissionId !== payload.transmissionId,
        );
      }
    },
    heardCountChanged(state, {payload}: PayloadAction<ServerEvents['ptt.heard']>) {
      const transmission = state.histories[payload.channelId]?.transmissions.find(
        each => each.transmissionId === payload.transmissionId,
      );
      if (transmission) {
        transmission.heardCount = Math.max(transmission.heardCount, payload.heardCount);
      }
    },
  },
  selectors: {
    selectChannelsPhase: state => state.phase,
    selectChannelsById: state => state.byId,
    selectChannel: (state, id: string): MemberChannel | undefined => state.byId[id],
    selectHistory: (state, id: string): TransmissionsPage | undefined => state.histories[id],
  },
});

export const {
  audienceChanged,
  channelChanged,
  channelRemoved,
  channelsLoadFailed,
  channelsLoaded,
  floorChanged,
  heardCountChanged,
  historyLoaded,
  liveStateLost,
  noLongerMissed,
  transmissionStored,
} = channelsSlice.actions;

export const {selectChannel, selectChannelsById, selectChannelsPhase, selectHistory} =
  channelsSlice.selectors;
