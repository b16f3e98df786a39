import {randomUUID} from 'node:crypto';
import type {WebSocket} from 'ws';

import type {AudioFrame, ServerEvent} from '@earshot/protocol';

import type {Caller} from '../auth/caller';

/** A phone this far behind is dropped. It syncs when it is back, so it loses nothing. */
const MAX_UNSENT_BYTES = 2 * 1024 * 1024;

const MAX_UNANSWERED_PROBES = 5;

export type FrameHandler = (frame: AudioFrame, bytes: Buffer) => void;

export function encodeEvent(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

/** One signed-in socket. */
export class Connection {
  readonly id: string = randomUUID();
  /** The audio streams that this connection may send on. Any other frame is dropped. */
  readonly streams = new Map<number, FrameHandler>();
  private isReady = false;
  private unansweredProbes = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly caller: Caller,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Nothing is sent before this. A phone syncs once it is ready, which covers what it missed. */
  sayReady(now: number): void {
    const {employeeId, sessionId} = this.caller;
    const serverTime = new Date(now).toISOString();
    this.isReady = true;
    this.send({type: 'session.ready', data: {employeeId, sessionId, serverTime}});
  }

  send(event: ServerEvent): void {
    this.write(encodeEvent(event), false);
  }

  /** Sends bytes that were encoded once for many connections. */
  write(bytes: Uint8Array, binary: boolean): void {
    if (!this.isReady || !this.isOpen) {
      return;
    }
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
      return;
    }
    this.socket.send(bytes, {binary});
  }

  /** Pings the phone, and drops it once several in a row go unanswered. A call cannot wait longer. */
  probe(): void {
    if (this.unansweredProbes >= MAX_UNANSWERED_PROBES) {
      this.socket.terminate();
      return;
    }
    if (this.unansweredProbes === 0) {
      this.socket.once('pong', () => (this.unansweredProbes = 0));
    }
    this.unansweredProbes += 1;
    this.socket.ping();
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }
}
