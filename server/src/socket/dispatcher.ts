import {CLOSE_CODES, type ClientEventType, clientEvents, decodeAudioFrame} from '@earshot/protocol';

import type {EventHandler, Feature} from '../feature';
import {Refusal, slowDown} from '../refusal';
import type {Services} from '../services';
import type {Connection} from './connection';
import {type RawEvent, readEvent} from './readEvent';
import {refuseEvent} from './refuseEvent';

/** How much one connection may have waiting for its turn. */
const MAX_WAITING_BYTES = 2 * 1024 * 1024;

/** Hands one connection's frames to the features, each feature's in the order that they came. */
export class Dispatcher {
  private readonly lastTurns = new Map<Feature, Promise<void>>();
  private waitingBytes = 0;

  constructor(
    private readonly services: Services,
    private readonly features: Feature[],
    private readonly connection: Connection,
  ) {}

  connected(): void {
    this.services.metrics.sockets.inc();
    for (const feature of this.features.filter(each => each.onConnect)) {
      this.takeTurn(feature, async () => {
        try {
          await feature.onConnect?.(this.connection);
        } catch (error) {
          // The phone may have missed something, such as a ringing call, so it starts afresh.
          this.connection.close(CLOSE_CODES.tryAgain, 'unavailable');
          throw error;
        }
      });
    }
  }

  disconnected(): void {
    this.services.metrics.sockets.dec();
    for (const feature of this.features.filter(each => each.onDisconnect)) {
      this.takeTurn(feature, async () => feature.onDisconnect?.(this.connection));
    }
  }

  receive(bytes: Buffer, isBinary: boolean): void {
    let event: RawEvent | undefined;
    try {
      if (isBinary) {
        this.receiveAudio(bytes);
      } else {
        event = readEvent(bytes);
        this.receiveEvent(event, bytes.length);
      }
    } catch (error) {
      refuseEvent(this.services.log, this.connection, error, event);
    }
  }

  private receiveAudio(bytes: Buffer): void {
    // React Native on Android sends a ping as an empty binary frame.
    if (bytes.length === 0) {
      return;
    }
    const frame = decodeAudioFrame(bytes);
    if (!frame) {
      throw new Refusal(400, 'malformed', 'That is not an audio frame');
    }
    this.services.metrics.audioFrames.inc();
    this.connection.streams.get(frame.streamId)?.(frame, bytes);
  }

  private receiveEvent(event: RawEvent, sizeBytes: number): void {
    const feature = this.features.find(({events}) => events && Object.hasOwn(events, event.type));
    if (!feature?.events) {
      throw new Refusal(400, 'unknown_event', 'This server does not know that event');
    }
    if (this.waitingBytes > MAX_WAITING_BYTES) {
      throw slowDown();
    }
    const type = event.type as ClientEventType;
    const handle = feature.events[type] as EventHandler<ClientEventType>;
    const data = clientEvents[type].parse(event.data);

    this.services.metrics.events.inc({type});
    this.waitingBytes += sizeBytes;
    this.takeTurn(feature, async () => {
      this.waitingBytes -= sizeBytes;
      try {
        await handle(this.connection, data);
      } catch (error) {
        refuseEvent(this.services.log, this.connection, error, event);
      }
    });
  }

  private takeTurn(feature: Feature, work: () => Promise<void>): void {
    const previous = this.lastTurns.get(feature) ?? Promise.resolve();
    const turn = previous.then(work, work);
    this.lastTurns.set(feature, turn);
    this.services.tasks.watch('socket', turn);
  }
}
