import {RateLimiterMemory} from 'rate-limiter-flexible';

import type {NewMessage} from '@earshot/protocol';

import {GroupCommit} from '../db/groupCommit';
import {slowDown} from '../refusal';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {type SocketPost, refusePost, sendMessages} from './sendMessages';

const MAX_UNANSWERED_A_CONNECTION = 100;

/** Takes messages from sockets without waiting for their commits, so that a burst shares one. */
export class SendQueue {
  private readonly batches: GroupCommit<SocketPost>;
  private readonly rate: RateLimiterMemory;
  private readonly unanswered = new WeakMap<Connection, Set<Promise<void>>>();

  constructor(private readonly services: Services) {
    this.batches = new GroupCommit((companyId, posts) => sendMessages(services, companyId, posts));
    this.rate = new RateLimiterMemory({
      points: services.settings.rates.messagesPerMinute,
      duration: 60,
    });
  }

  /** Resolves once the connection may send another. The answer goes to its socket. */
  async add(connection: Connection, draft: NewMessage): Promise<void> {
    const {companyId, employeeId: senderId} = connection.caller;
    await this.rate.consume(senderId).catch(() => {
      throw slowDown('Too many messages. Try again in a minute.');
    });
    const post = {connection, senderId, draft};
    const unanswered = this.unanswered.get(connection) ?? new Set();
    const answered: Promise<void> = this.batches
      .add(companyId, [post])
      .catch((error: unknown) => refusePost(this.services, post, error))
      .then(() => void unanswered.delete(answered));
    this.unanswered.set(connection, unanswered.add(answered));
    this.services.tasks.watch('messages', answered);
    if (unanswered.size >= MAX_UNANSWERED_A_CONNECTION) {
      await answered;
    }
  }

  async allAnswered(connection: Connection): Promise<void> {
    await Promise.all(this.unanswered.get(connection) ?? []);
  }
}
