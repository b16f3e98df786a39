import type {UnknownAction} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';

import {
  type ChannelTarget,
  type MemberChannel,
  SECOND_MS,
  type TransmissionRef,
} from '@earshot/protocol';

import {fetchChannels, fetchTransmissions, openChannel} from '../apis/channels';
import type {Cancel} from '../device/types';
import {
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
  selectChannel,
  selectChannelsById,
  transmissionStored,
} from '../redux/channelsSlice';
import type {SessionCore} from '../session/sessionCore';
import {readRecord, writeRecord} from '../storage/records';

const RECORD_NAME = 'channels';
const RETRY_MS = 10 * SECOND_MS;

function latestUnheardEmergency({floor, missed}: MemberChannel): TransmissionRef[] {
  const unheard = floor.speakerId === null ? missed : [...missed, floor];
  return unheard.filter(each => each.isEmergency).slice(-1);
}

/** A one-to-one channel whose other member was deactivated. It comes back if they do. */
function isDeserted({kind, memberIds}: MemberChannel): boolean {
  return kind === 'one_to_one' && memberIds.length < 2;
}

/** Keeps the store's channels and histories as the server has them. */
export class ChannelFeed {
  private readonly eventsDuringFetches = new Set<UnknownAction[]>();
  private readonly refreshes = new Mutex();
  private cancelRetry: Cancel | undefined;

  constructor(
    private readonly core: SessionCore,
    private readonly onUnheardEmergency: (emergency: TransmissionRef) => void,
  ) {
    const {socket, store, employeeId} = core;
    core.onClose(() => this.cancelRetry?.());
    socket.on('session.ready', () => this.catchUp());
    socket.on('down', () => this.apply(liveStateLost()));
    socket.on('ptt.floor', floor => this.apply(floorChanged(floor)));
    socket.on('ptt.audience', audience => this.apply(audienceChanged(audience)));
    socket.on('ptt.noted', noted => this.apply(noLongerMissed(noted)));
    socket.on('ptt.heard', heard => this.apply(heardCountChanged(heard)));
    socket.on('ptt.stored', transmission =>
      this.apply(transmissionStored({transmission, isOwn: transmission.speakerId === employeeId})),
    );
    socket.on('channel.changed', channel => {
      const isNew = !selectChannel(store.getState(), channel.id);
      this.apply(channelChanged(channel));
      this.removeDeserted();
      if (isNew) {
        this.catchUp();
      }
      core.inBackground(this.save());
    });
    socket.on('channel.removed', ({channelId}) => this.remove(channelId));
    socket.on('error', ({event, code, channelId}) => {
      if (event === 'ptt.join' && code === 'not_found' && channelId) {
        this.remove(channelId);
      }
    });
  }

  /** Shows the list as it was last fetched, until there is a connection. */
  async restore(): Promise<void> {
    const channels = await readRecord<MemberChannel[]>(this.core.db, RECORD_NAME);
    if (channels) {
      this.core.store.dispatch(channelsLoaded(channels));
      this.core.store.dispatch(liveStateLost());
    }
  }

  async refresh(): Promise<void> {
    const {http, store} = this.core;
    try {
      await this.refreshes.runExclusive(() =>
        this.applyFetched(fetchChannels(http).then(channelsLoaded)),
      );
    } catch (error) {
      store.dispatch(channelsLoadFailed());
      throw error;
    }
    this.removeDeserted();
    this.channels.flatMap(latestUnheardEmergency).forEach(this.onUnheardEmergency);
    await this.save();
  }

  async open(target: ChannelTarget): Promise<string> {
    const channel = await openChannel(this.core.http, target);
    this.apply(channelChanged(channel));
    return channel.id;
  }

  loadHistory(channelId: string, before?: string): Promise<void> {
    const fetching = fetchTransmissions(this.core.http, channelId, before);
    return this.applyFetched(fetching.then(page => historyLoaded({...page, channelId, before})));
  }

  private get channels(): MemberChannel[] {
    return Object.values(selectChannelsById(this.core.store.getState()));
  }

  /** A refresh that nobody is watching, so it tries again by itself. */
  private catchUp(): void {
    const {socket, services, inBackground} = this.core;
    const refreshing = this.refresh();
    inBackground(refreshing);
    refreshing.catch(() => {
      this.cancelRetry?.();
      if (socket.isReady) {
        this.cancelRetry = services.clock.after(RETRY_MS, () => this.catchUp());
      }
    });
  }

  private apply(event: UnknownAction): void {
    this.eventsDuringFetches.forEach(events => events.push(event));
    this.core.store.dispatch(event);
  }

  /** An answer may be older than events that overtook it, so those are applied again on top. */
  private async applyFetched(fetching: Promise<UnknownAction>): Promise<void> {
    const events: UnknownAction[] = [];
    this.eventsDuringFetches.add(events);
    try {
      this.core.store.dispatch(await fetching);
      events.forEach(event => this.core.store.dispatch(event));
    } finally {
      this.eventsDuringFetches.delete(events);
    }
  }

  private remove(channelId: string): void {
    this.apply(channelRemoved(channelId));
    this.core.inBackground(this.save());
  }

  private removeDeserted(): void {
    this.channels.filter(isDeserted).forEach(({id}) => this.remove(id));
  }

  private save(): Promise<void> {
    return writeRecord(this.core.db, RECORD_NAME, this.channels);
  }
}
