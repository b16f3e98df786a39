import {Redis} from 'ioredis';
import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import v8 from 'node:v8';
import type {Logger} from 'pino';

import {SECOND_MS} from '@earshot/protocol';

import {SetupProblem} from '../setupProblem';
import type {Bus, BusListener, Subscription} from './bus';

const CHANNEL_PREFIX = 'earshot:';
const GAP_TOPIC = 'gap';
const RETRY_MS = SECOND_MS / 2;
const CHECK_INTERVAL_MS = SECOND_MS;
const SILENCE_LIMIT_MS = 5 * SECOND_MS;

interface Envelope {
  fromNodeId: string;
  message: unknown;
}

/** The bus between nodes, on Redis or Valkey pub/sub. While it is down, each node serves its own. */
export class RedisBus implements Bus {
  private readonly nodeId = randomUUID();
  private readonly topics = new EventEmitter();
  private readonly publisher: Redis;
  private readonly subscriber: Redis;
  private checkTimer: NodeJS.Timeout | undefined;
  private mayHaveLost = false;

  constructor(
    url: string,
    private readonly log: Logger,
  ) {
    this.publisher = new Redis(url, {
      lazyConnect: true,
      retryStrategy: () => RETRY_MS,
      socketTimeout: SILENCE_LIMIT_MS,
      // Late audio is worse than none, and what was lost is mended by a sync.
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      autoResubscribe: false,
    });
    this.subscriber = this.publisher.duplicate();
    this.subscriber.on('messageBuffer', (channel, bytes) =>
      this.receive(channel.toString(), bytes),
    );
    for (const client of [this.publisher, this.subscriber]) {
      client.on('error', this.noteLoss).on('reconnecting', this.noteLoss);
    }
  }

  async connect(): Promise<this> {
    try {
      await Promise.all([this.publisher.connect(), this.subscriber.connect()]);
    } catch {
      this.close();
      throw new SetupProblem('Redis did not answer at REDIS_URL. Check its address and password.');
    }
    this.checkTimer = setInterval(() => this.check().catch(this.noteLoss), CHECK_INTERVAL_MS);
    return this;
  }

  publish<M>(topic: string, message: M): void {
    const envelope: Envelope = {fromNodeId: this.nodeId, message};
    this.publisher.publish(CHANNEL_PREFIX + topic, v8.serialize(envelope)).catch(this.noteLoss);
    this.topics.emit(topic, message);
  }

  subscribe<M>(topic: string, listener: BusListener<M>): Subscription {
    this.topics.on(topic, listener);
    return {
      ready: this.subscriber.subscribe(CHANNEL_PREFIX + topic).then(() => {}, this.noteLoss),
      end: () => {
        if (this.topics.off(topic, listener).listenerCount(topic) === 0) {
          this.subscriber.unsubscribe(CHANNEL_PREFIX + topic).catch(this.noteLoss);
        }
      },
    };
  }

  onGap(listener: () => void): void {
    this.subscribe(GAP_TOPIC, listener);
  }

  close(): void {
    clearInterval(this.checkTimer);
    this.publisher.disconnect();
    this.subscriber.disconnect();
  }

  private receive(channel: string, bytes: Buffer): void {
    try {
      const {fromNodeId, message}: Envelope = v8.deserialize(bytes);
      if (fromNodeId !== this.nodeId) {
        this.topics.emit(channel.slice(CHANNEL_PREFIX.length), message);
      }
    } catch (error) {
      // Every node hears the same message, so one that threw would end them all at once.
      this.log.error({err: error}, 'A message from another node failed');
    }
  }

  private readonly noteLoss = (): void => {
    if (!this.mayHaveLost && this.checkTimer) {
      this.log.warn('Redis is out of reach');
    }
    this.mayHaveLost = true;
  };

  /** The pings find a link that has gone silent. */
  private async check(): Promise<void> {
    await Promise.all([this.publisher.ping(), this.subscriber.ping()]);
    if (this.mayHaveLost) {
      this.mayHaveLost = false;
      const channels = this.topics.eventNames().map(topic => CHANNEL_PREFIX + String(topic));
      await Promise.all(channels.map(channel => this.subscriber.subscribe(channel)));
      this.log.info('Redis is back');
      // The other nodes missed what this one published, so the gap is theirs too.
      this.publish(GAP_TOPIC, null);
    }
  }
}
