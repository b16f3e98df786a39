import type {WebSocket} from 'ws';

import {CLOSE_CODES, PULSE_INTERVAL_MS} from '@earshot/protocol';

import type {Feature} from '../feature';
import type {Services} from '../services';
import {admit} from './admit';
import type {Connection} from './connection';
import {Dispatcher} from './dispatcher';

const MAX_EARLY_FRAMES = 8;
const MAX_UNANSWERED_PINGS = 2;
/** A large frame takes longer to read, so it counts against the rate as several. */
const BYTES_PER_COUNTED_FRAME = 4096;

type Phase =
  | {name: 'awaitingHello'}
  | {name: 'checkingHello'; earlyFrames: [bytes: Buffer, isBinary: boolean][]}
  | {name: 'signedIn'; connection: Connection; dispatcher: Dispatcher};

/** Takes one socket from its hello to its close, and drops it if it floods or falls silent. */
export class Link {
  private phase: Phase = {name: 'awaitingHello'};
  private framesSincePulse = 0;
  private unansweredPings = 0;

  constructor(
    private readonly services: Services,
    private readonly features: Feature[],
    private readonly socket: WebSocket,
  ) {}

  serve(): void {
    // A timer for each socket spreads the pulses out, where one for all would send them in a burst.
    const timer = setInterval(() => this.pulse(), PULSE_INTERVAL_MS);
    this.socket
      .on('message', (bytes: Buffer, isBinary) => this.receive(bytes, isBinary))
      .on('ping', () => this.countFrame())
      .on('pong', () => this.countFrame())
      .on('error', error => this.services.log.debug({err: error}, 'A socket broke the protocol'))
      .on('close', () => {
        clearInterval(timer);
        if (this.phase.name === 'signedIn') {
          this.phase.dispatcher.disconnected();
        }
      });
  }

  private receive(bytes: Buffer, isBinary: boolean): void {
    this.countFrame(bytes.length);
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    switch (this.phase.name) {
      case 'awaitingHello':
        this.services.tasks.watch('hello', this.greet(bytes));
        return;
      case 'checkingHello':
        if (this.phase.earlyFrames.push([bytes, isBinary]) > MAX_EARLY_FRAMES) {
          this.socket.close(CLOSE_CODES.misbehaved, 'not_ready');
        }
        return;
      case 'signedIn':
        this.phase.dispatcher.receive(bytes, isBinary);
    }
  }

  private async greet(firstFrame: Buffer): Promise<void> {
    const checking: Phase = {name: 'checkingHello', earlyFrames: []};
    this.phase = checking;
    const connection = await admit(this.services, this.socket, firstFrame);
    if (!connection) {
      return;
    }
    const dispatcher = new Dispatcher(this.services, this.features, connection);
    this.phase = {name: 'signedIn', connection, dispatcher};
    connection.sayReady(this.services.clock.now());
    dispatcher.connected();
    checking.earlyFrames.forEach(frame => dispatcher.receive(...frame));
  }

  private countFrame(sizeBytes = 0): void {
    this.unansweredPings = 0;
    this.framesSincePulse += 1 + Math.floor(sizeBytes / BYTES_PER_COUNTED_FRAME);
    if (this.framesSincePulse > this.services.settings.rates.framesPerTenSeconds) {
      this.socket.terminate();
    }
  }

  private pulse(): void {
    this.framesSincePulse = 0;
    if (this.phase.name === 'awaitingHello') {
      this.socket.close(CLOSE_CODES.misbehaved, 'hello_first');
    } else if (this.unansweredPings >= MAX_UNANSWERED_PINGS) {
      this.socket.terminate();
    } else if (this.phase.name === 'signedIn') {
      // The ping tells us that the phone is there. Its JavaScript sees no pings, so it gets a pulse.
      this.unansweredPings += 1;
      this.socket.ping();
      this.phase.connection.send({type: 'session.pulse', data: {}});
    }
  }
}
