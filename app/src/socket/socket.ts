import {EventEmitter} from 'eventemitter3';

import {
  type AudioFrame,
  CLOSE_CODES,
  type ClientEventInput,
  type ClientEventType,
  PULSE_INTERVAL_MS,
  SECOND_MS,
  SESSION_END_REASONS,
  type ServerEvent,
  type ServerEvents,
  type SessionEndReason,
  decodeAudioFrame,
  encodeAudioFrame,
} from '@earshot/protocol';

import type {Services} from '../device/services';
import type {Cancel} from '../device/types';
import {reconnectDelayMs} from './reconnectDelay';

export const DEAD_LINK_MS = 2.5 * PULSE_INTERVAL_MS;
export const PROBE_TIMEOUT_MS = 4 * SECOND_MS;

export interface SocketEvents extends ServerEvents {
  /** The link has gone, or a try to connect has failed. `session.ready` says that it is back. */
  down: undefined;
  /** The server has ended the session, so there is no reconnecting. */
  ended: SessionEndReason;
  audio: AudioFrame;
}

/** The session's one connection to the server. It reconnects by itself until it is closed. */
export class Socket {
  private readonly events = new EventEmitter();
  private link: WebSocket | null = null;
  private phase: 'closed' | 'waiting' | 'connecting' | 'ready' = 'closed';
  /** Waiting has a timer to try again, and the other phases have one to give a silent link up. */
  private cancelTimer: Cancel = () => {};
  private failedTries = 0;
  private serverAheadMs = 0;

  constructor(
    private readonly services: Pick<Services, 'serverUrl' | 'openWebSocket' | 'clock'>,
    private readonly token: string,
  ) {}

  get isReady(): boolean {
    return this.phase === 'ready';
  }

  /** The time by the server's clock, for deadlines that the server keeps. */
  serverNow(): number {
    return this.services.clock.now() + this.serverAheadMs;
  }

  on<T extends keyof SocketEvents>(type: T, listener: (data: SocketEvents[T]) => void): Cancel {
    this.events.on(type, listener);
    return () => this.events.off(type, listener);
  }

  /** Returns whether it was sent. Nothing is queued for later. */
  send<T extends ClientEventType>(type: T, data: ClientEventInput<T>): boolean {
    return this.write(JSON.stringify({type, data}));
  }

  sendAudio(frame: AudioFrame): boolean {
    return this.write(encodeAudioFrame(frame));
  }

  open(): void {
    this.phase = 'connecting';
    const link = this.services.openWebSocket(
      `${this.services.serverUrl.replace(/^http/, 'ws')}/socket`,
    );
    link.binaryType = 'arraybuffer';
    link.onopen = () =>
      link.send(JSON.stringify({type: 'session.hello', data: {token: this.token}}));
    link.onmessage = message => this.receive(message.data);
    link.onclose = ({code, reason}) => this.closedByServer(code, reason);
    link.onerror = () => this.retryLater();
    this.link = link;
    this.giveUpIn(DEAD_LINK_MS);
  }

  /** For a change of network, which leaves the old link looking open while it carries nothing. */
  reconnectNow(): void {
    if (this.phase !== 'closed') {
      this.failedTries = 0;
      this.goDown();
      this.open();
    }
  }

  /** Finds out soon whether a link that has been quiet or asleep still works. */
  probe(): void {
    if (this.send('session.ping', {})) {
      this.giveUpIn(PROBE_TIMEOUT_MS);
    } else if (this.phase === 'waiting') {
      this.open();
    }
  }

  close(): void {
    this.dropLink();
    this.phase = 'closed';
  }

  private write(frame: string | Uint8Array<ArrayBuffer>): boolean {
    if (this.isReady) {
      this.link?.send(frame);
    }
    return this.isReady;
  }

  private receive(data: string | ArrayBuffer): void {
    if (typeof data !== 'string') {
      const frame = decodeAudioFrame(new Uint8Array(data));
      if (frame) {
        this.events.emit('audio', frame);
      }
      return;
    }
    this.giveUpIn(DEAD_LINK_MS);
    const event: ServerEvent = JSON.parse(data);
    if (event.type === 'session.ready') {
      this.phase = 'ready';
      this.failedTries = 0;
      this.serverAheadMs = Date.parse(event.data.serverTime) - this.services.clock.now();
    }
    this.events.emit(event.type, event.data);
  }

  private closedByServer(code: number, reason: string): void {
    const endReason = SESSION_END_REASONS.find(each => each === reason);
    if (code === CLOSE_CODES.signedOut && endReason) {
      this.close();
      this.events.emit('ended', endReason);
    } else {
      this.retryLater();
    }
  }

  private retryLater(): void {
    this.goDown();
    this.setTimer(reconnectDelayMs(this.failedTries), () => this.open());
    this.failedTries += 1;
  }

  private goDown(): void {
    this.dropLink();
    this.phase = 'waiting';
    this.events.emit('down');
  }

  private dropLink(): void {
    this.cancelTimer();
    if (this.link) {
      const ignore = (): void => {};
      Object.assign(this.link, {
        onopen: ignore,
        onmessage: ignore,
        onclose: ignore,
        onerror: ignore,
      });
      this.link.close();
      this.link = null;
    }
  }

  private giveUpIn(delayMs: number): void {
    this.setTimer(delayMs, () => this.retryLater());
  }

  private setTimer(delayMs: number, run: () => void): void {
    this.cancelTimer();
    this.cancelTimer = this.services.clock.after(delayMs, run);
  }
}
