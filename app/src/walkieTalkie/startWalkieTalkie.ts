import {EventEmitter} from 'eventemitter3';

import type {ChannelTarget, TransmissionRef} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {listeningStarted, listeningStopped} from '../redux/listeningSlice';
import type {SessionCore} from '../session/sessionCore';
import {ChannelFeed} from './channelFeed';
import {holdAudioSession} from './holdAudioSession';
import {PlayQueue} from './playQueue';
import {startPlayReports} from './playReports';
import {startReceiver} from './receiver';
import {Replayer} from './replayer';
import {stayTunedIn} from './stayTunedIn';
import {startTalkAlerts} from './talkAlerts';
import {Transmitter} from './transmitter';

/** What changes with every frame, which is too often for the store. */
interface Meters {
  /** From 0 to 1. */
  microphoneLevel: [number];
  speakerLevel: [number];
  /** How far the transmission that is playing has got. */
  playedMs: [number];
}

export type Meter = keyof Meters;

export interface WalkieTalkie {
  refresh(): Promise<void>;
  /** Returns the id of the channel with a colleague, or of a group chat's. */
  open(target: ChannelTarget): Promise<string>;
  setListening(channelId: string, isOn: boolean): void;
  press(channelId: string, options?: {isEmergency: boolean}): void;
  release(): void;
  /** Loads the newest page of a channel's history, or the page before a transmission. */
  loadHistory(channelId: string, before?: string): Promise<void>;
  /** Resolves when the last has been played, or the replay is stopped. */
  replay(transmissions: TransmissionRef[]): Promise<void>;
  stopReplay(): void;
  onMeter(meter: Meter, listener: (value: number) => void): Cancel;
}

export async function startWalkieTalkie(core: SessionCore): Promise<WalkieTalkie> {
  const {store} = core;
  const meters = new EventEmitter<Meters>();
  const feed = new ChannelFeed(core, await startTalkAlerts(core));
  const transmitter = new Transmitter(core, level => meters.emit('microphoneLevel', level));
  const queue = new PlayQueue(core, (playedMs, level) => {
    meters.emit('playedMs', playedMs);
    meters.emit('speakerLevel', level);
  });
  const reportPlayed = startPlayReports(core);
  const replayer = new Replayer(core, queue, reportPlayed);
  startReceiver(core, queue, reportPlayed);
  stayTunedIn(core);
  holdAudioSession(core);
  await feed.restore();

  return {
    refresh: () => feed.refresh(),
    open: target => feed.open(target),
    setListening: (channelId, isOn) =>
      store.dispatch(isOn ? listeningStarted(channelId) : listeningStopped(channelId)),
    press: (channelId, options) =>
      core.inBackground(transmitter.press(channelId, options?.isEmergency ?? false)),
    release: () => transmitter.release(),
    loadHistory: (channelId, before) => feed.loadHistory(channelId, before),
    replay: transmissions => replayer.play(transmissions),
    stopReplay: () => replayer.stop(),
    onMeter(meter, listener) {
      meters.on(meter, listener);
      return () => meters.off(meter, listener);
    },
  };
}
