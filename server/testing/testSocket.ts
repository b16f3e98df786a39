import {once} from 'node:events';
import {WebSocket} from 'ws';

import {
  type AudioFrame,
  CODEC_IMA_ADPCM,
  type ClientEventInput,
  type ClientEventType,
  type ServerEvent,
  type ServerEventType,
  type ServerEvents,
  decodeAudioFrame,
  encodeAudioFrame,
} from '@earshot/protocol';

import type {TestNode} from './testNode';

const PATIENCE_MS = 15_000;

/** A node in another process has no `services`. */
export type Reachable = Pick<TestNode, 'url'> & Partial<Pick<TestNode, 'services'>>;

/** A phone's socket, which keeps whatever arrives until a test asks for it. */
export class TestSocket {
  readonly raw: WebSocket;
  readonly frames: AudioFrame[] = [];
  readonly closed: Promise<{code: number; reason: string}>;
  private readonly unread: ServerEvent[] = [];

  private constructor(private readonly node: Reachable) {
    this.raw = new WebSocket(`${node.url.replace('http', 'ws')}/socket`).setMaxListeners(0);
    this.closed = new Promise(resolve =>
      this.raw.on('close', (code, reason) => resolve({code, reason: reason.toString()})),
    );
    this.raw.on('message', (bytes: Buffer, isBinary) => {
      if (isBinary) {
        this.frames.push(decodeAudioFrame(new Uint8Array(bytes))!);
      } else {
        this.unread.push(JSON.parse(bytes.toString()));
      }
    });
  }

  /** Connected, with no hello said. */
  static async open(node: Reachable): Promise<TestSocket> {
    const socket = new TestSocket(node);
    await once(socket.raw, 'open');
    return socket;
  }

  static async signIn(node: Reachable, token: string): Promise<TestSocket> {
    const socket = await TestSocket.open(node);
    socket.send('session.hello', {token});
    await socket.next('session.ready');
    return socket;
  }

  send<T extends ClientEventType>(type: T, data: ClientEventInput<T>): void {
    this.raw.send(JSON.stringify({type, data}));
  }

  sendFrame(frame: Partial<AudioFrame> & {streamId: number}): void {
    const payload = new Uint8Array(324);
    this.raw.send(
      encodeAudioFrame({codec: CODEC_IMA_ADPCM, flags: 0, sequence: 0, payload, ...frame}),
    );
  }

  /** Takes the oldest unread event of this type that matches, waiting for one if need be. */
  async next<T extends ServerEventType>(
    type: T,
    matches: (data: ServerEvents[T]) => boolean = () => true,
  ): Promise<ServerEvents[T]> {
    return this.waitFor(type, () => {
      const index = this.unread.findIndex(
        event => event.type === type && matches(event.data as ServerEvents[T]),
      );
      return index < 0 ? undefined : (this.unread.splice(index, 1)[0]!.data as ServerEvents[T]);
    });
  }

  nextFrame(): Promise<AudioFrame> {
    return this.waitFor('audio', () => this.frames.shift());
  }

  /** Once the server has nothing left to do, takes every unread event of this type. */
  async all<T extends ServerEventType>(type: T): Promise<ServerEvents[T][]> {
    await this.settle();
    return this.takeAll(type);
  }

  /** Waits until the server has dealt with all that this socket sent, and its answers are here. */
  async settle(): Promise<void> {
    await this.roundTrip();
    await this.node.services?.tasks.finished();
    await this.roundTrip();
  }

  /** Disconnects. The server may notice a moment later, so wait for what it does about it. */
  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }

  private takeAll<T extends ServerEventType>(type: T): ServerEvents[T][] {
    const events = this.unread.splice(0);
    this.unread.push(...events.filter(event => event.type !== type));
    return events.filter(event => event.type === type).map(event => event.data as ServerEvents[T]);
  }

  private async roundTrip(): Promise<void> {
    this.raw.ping();
    await Promise.race([once(this.raw, 'pong'), this.closed]);
  }

  private waitFor<T>(what: string, take: () => T | undefined): Promise<T> {
    const timeout = new Error();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.raw.off('message', look);
        timeout.message = `No ${what} arrived. Unread: ${JSON.stringify(this.unread.slice(-10))}`;
        reject(timeout);
      }, PATIENCE_MS);
      const look = () => {
        const found = take();
        if (found !== undefined) {
          clearTimeout(timer);
          this.raw.off('message', look);
          resolve(found);
        }
      };
      this.raw.on('message', look);
      look();
    });
  }
}
