import {MAX_TRANSMISSION_MS, SECOND_MS} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {ensurePermission} from '../permissions/ensurePermission';
import {selectHasLiveCall} from '../redux/callSlice';
import {selectIsInFront} from '../redux/connectionSlice';
import {selectTalk, talkChanged} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {giveCue} from './cues';
import {selectAttendedChannelId} from './selectors';
import {
  NO_TALK,
  type Press,
  type StopReason,
  type Talk,
  type TalkEvent,
  isActive,
  nextTalk,
} from './talkMachine';
import {type Uplink, openUplink} from './uplink';

export const GRANT_TIMEOUT_MS = 3 * SECOND_MS;
/** People let go as the last word ends, when it is still on its way through the microphone. */
export const RELEASE_TAIL_MS = 120;
export const TIME_WARNING_MS = MAX_TRANSMISSION_MS - 10 * SECOND_MS;
const STOP_NOTICE_MS = 5 * SECOND_MS;

/** Runs the Talk state machine, and works the microphone, tones and timers to match it. */
export class Transmitter {
  private uplink: Uplink | null = null;
  private readonly timers: Cancel[] = [];
  /** The press whose finger is still down. */
  private heldPressId: string | null = null;

  constructor(
    private readonly core: SessionCore,
    private readonly onLevel: (level: number) => void,
  ) {
    this.followServer();
    this.guardMicrophone();
  }

  async press(channelId: string, isEmergency: boolean): Promise<void> {
    const pressId = this.core.services.random.uuid();
    this.heldPressId = pressId;
    // An emergency alerts everyone even if there is no microphone to speak into.
    if (!isEmergency && !(await ensurePermission(this.core, 'microphone'))) {
      return;
    }
    await this.finish('released');
    if (this.heldPressId === pressId) {
      const press = {pressId, channelId, isEmergency, pressedAt: this.core.socket.serverNow()};
      this.apply({type: 'pressed', press, obstacle: this.obstacle()});
    }
  }

  release(): void {
    this.heldPressId = null;
    this.after(RELEASE_TAIL_MS, () => this.core.inBackground(this.finish('released')));
  }

  /** Closes the microphone at once. What it has already heard is still sent. */
  private stop(reason: StopReason): void {
    this.heldPressId = null;
    this.core.inBackground(this.finish(reason));
  }

  private get talk(): Talk {
    return selectTalk(this.core.store.getState());
  }

  private followServer(): void {
    const {socket} = this.core;
    socket.on('ptt.granted', ({id, streamId}) =>
      this.apply({type: 'granted', pressId: id, streamId}),
    );
    socket.on('ptt.busy', ({id}) => this.apply({type: 'refused', pressId: id, reason: 'busy'}));
    socket.on('error', ({id}) => this.apply({type: 'refused', pressId: id, reason: 'noAnswer'}));
    socket.on('ptt.floor', floor => this.apply({type: 'floorChanged', floor}));
    socket.on('channel.removed', ({channelId}) =>
      this.apply({type: 'floorChanged', floor: {channelId, speakerId: null, streamId: null}}),
    );
    socket.on('down', () => this.apply({type: 'linkLost'}));
  }

  private guardMicrophone(): void {
    const {store, services, onClose} = this.core;
    onClose(
      watch(store, selectIsInFront, isInFront => {
        if (!isInFront) {
          this.stop('released');
        }
      }),
    );
    onClose(watch(store, selectAttendedChannelId, () => this.stop('released')));
    onClose(
      watch(store, selectHasLiveCall, hasCall => {
        if (hasCall) {
          this.stop('onCall');
        }
      }),
    );
    onClose(
      services.audio.session.subscribe(event => {
        if (event === 'interrupted') {
          this.stop('onCall');
        }
      }),
    );
    onClose(() => {
      this.heldPressId = null;
      this.tidyUp();
      store.dispatch(talkChanged(NO_TALK));
    });
  }

  private obstacle(): StopReason | null {
    if (selectHasLiveCall(this.core.store.getState())) {
      return 'onCall';
    }
    return this.core.socket.isReady ? null : 'offline';
  }

  private async finish(reason: StopReason): Promise<void> {
    const {talk, uplink} = this;
    if (isActive(talk)) {
      await uplink?.finish();
      this.apply({type: 'stopped', pressId: talk.pressId, reason});
    }
  }

  private apply(event: TalkEvent): void {
    const talk = nextTalk(this.talk, event);
    if (talk === this.talk) {
      return;
    }
    this.core.store.dispatch(talkChanged(talk));
    if (talk.phase === 'requesting') {
      this.onRequesting(talk);
    } else if (talk.phase === 'speaking') {
      this.onSpeaking(talk, talk.streamId);
    } else if (talk.phase === 'stopped') {
      this.onStopped(talk.reason);
    }
  }

  private onRequesting(press: Press): void {
    const {pressId} = press;
    this.tidyUp();
    this.uplink = openUplink(this.core, press, {
      onLevel: this.onLevel,
      onMicrophoneFailed: () => this.apply({type: 'stopped', pressId, reason: 'microphoneFailed'}),
    });
    this.after(GRANT_TIMEOUT_MS, () => this.apply({type: 'refused', pressId, reason: 'noAnswer'}));
  }

  private onSpeaking({pressedAt}: Press, streamId: number): void {
    const elapsedMs = this.core.socket.serverNow() - pressedAt;
    this.uplink?.sendOn(streamId);
    giveCue(this.core, 'granted');
    this.after(TIME_WARNING_MS - elapsedMs, () => giveCue(this.core, 'tenSecondsLeft'));
    this.after(MAX_TRANSMISSION_MS - elapsedMs, () => this.stop('timeUp'));
  }

  private onStopped(reason: StopReason): void {
    giveCue(this.core, reason === 'released' || reason === 'timeUp' ? 'ended' : 'busy');
    this.tidyUp();
    this.after(STOP_NOTICE_MS, () => this.apply({type: 'dismissed'}));
    if (reason === 'noAnswer') {
      this.core.socket.probe();
    }
  }

  private after(delayMs: number, run: () => void): void {
    this.timers.push(this.core.services.clock.after(delayMs, run));
  }

  private tidyUp(): void {
    this.timers.splice(0).forEach(cancel => cancel());
    this.uplink?.close();
    this.uplink = null;
  }
}
