import {Mutex} from 'async-mutex';

import {DAY_MS, type RefusalBody} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {selectIsInFront} from '../redux/connectionSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import type {ChatStore} from './chatStore';
import {composeMessage} from './composeMessage';
import {Delivery} from './delivery';
import {removeAbandonedChats} from './tables/chats';
import {
  enqueue,
  failQueuedBy,
  markFailed,
  markSending,
  readNextInLine,
  readOldestQueuedAt,
  readUnsent,
  removeUnsent,
} from './tables/outbox';
import type {ChatMessage, MessageFiles, OutgoingMessage} from './types';

export const GIVE_UP_AFTER_MS = DAY_MS;
const GAVE_UP = 'It could not be sent for 24 hours';

/** Refusals that say nothing about the message itself, so it is tried again. */
const RETRYABLE_CODES = ['slow_down', 'unavailable', 'server_error'];

/**
 * Sends what is waiting in SQLite. Each conversation has one message on its way at a time, so none
 * can overtake another. A message leaves the outbox when the server's copy of it is stored.
 */
export class Outbox {
  private readonly deliveries = new Map<string, Delivery>();
  private readonly turns = new Mutex();
  private cancelGivingUp: Cancel = () => {};

  constructor(
    private readonly core: SessionCore,
    private readonly chats: ChatStore,
    private readonly files: MessageFiles,
  ) {}

  async start(): Promise<void> {
    const {socket, store, inBackground, onClose} = this.core;
    const reconcile = (): void => inBackground(this.reconcile());
    this.chats.events.on('changed', reconcile);
    socket.on('session.ready', reconcile);
    socket.on('down', () => this.stopAllBut([]));
    socket.on('error', refusal => {
      const delivery = this.deliveries.get(refusal.id ?? '');
      if (delivery && refusal.event === 'message.send' && !RETRYABLE_CODES.includes(refusal.code)) {
        inBackground(this.fail(delivery.message, refusal));
      }
    });
    // The timer for giving up does not run in the background, so check again on return.
    onClose(watch(store, selectIsInFront, reconcile));
    onClose(async () => {
      this.chats.events.off('changed', reconcile);
      await this.turns.waitForUnlock();
      this.cancelGivingUp();
      this.stopAllBut([]);
    });
    await this.reconcile();
  }

  async send(outgoing: OutgoingMessage): Promise<void> {
    await this.queue(composeMessage(this.core, outgoing));
  }

  async retry(messageId: string): Promise<void> {
    const message = await readUnsent(this.core.db, messageId);
    if (message?.localState === 'failed') {
      await this.queue({
        ...message,
        createdAt: new Date(this.core.socket.serverNow()).toISOString(),
      });
    }
  }

  async discard(messageId: string): Promise<void> {
    const message = await readUnsent(this.core.db, messageId);
    if (!message) {
      return;
    }
    this.deliveries.get(messageId)?.stop();
    await this.chats.change(message.conversationId, async db => {
      await removeUnsent(db, [messageId]);
      await removeAbandonedChats(db);
    });
    await this.files.forget([messageId]);
  }

  private queue(message: ChatMessage): Promise<void> {
    const now = this.core.services.clock.now();
    return this.chats.change(message.conversationId, db => enqueue(db, message, now));
  }

  private fail({id, conversationId}: ChatMessage, refusal: RefusalBody): Promise<void> {
    return this.turns.runExclusive(async () => {
      this.deliveries.get(id)?.stop();
      this.deliveries.delete(id);
      await this.chats.change(conversationId, db => markFailed(db, id, refusal.message));
    });
  }

  /** Makes the deliveries under way match what the outbox holds now. */
  private reconcile(): Promise<void> {
    return this.turns.runExclusive(async () => {
      await this.giveUpOnOverdue();
      const next = await readNextInLine(this.core.db);
      this.stopAllBut(next);
      for (const message of next) {
        if (this.core.socket.isReady && !this.deliveries.has(message.id)) {
          await this.deliver(message);
        }
      }
    });
  }

  private async deliver(message: ChatMessage): Promise<void> {
    const {core, files} = this;
    const delivery = new Delivery(core, files, message, refusal => this.fail(message, refusal));
    this.deliveries.set(message.id, delivery);
    delivery.start();
    await this.chats.change(message.conversationId, db => markSending(db, message.id));
  }

  private stopAllBut(wanted: ChatMessage[]): void {
    for (const [id, delivery] of this.deliveries) {
      if (!wanted.some(message => message.id === id)) {
        delivery.stop();
        this.deliveries.delete(id);
      }
    }
  }

  private async giveUpOnOverdue(): Promise<void> {
    const {db, services, inBackground} = this.core;
    const cutOff = services.clock.now() - GIVE_UP_AFTER_MS;
    const oldest = await readOldestQueuedAt(db);
    this.cancelGivingUp();
    if (oldest === null) {
      return;
    }
    if (oldest <= cutOff) {
      await this.chats.show(await failQueuedBy(db, cutOff, GAVE_UP));
    } else {
      const delayMs = oldest + GIVE_UP_AFTER_MS - services.clock.now();
      this.cancelGivingUp = services.clock.after(delayMs, () => inBackground(this.reconcile()));
    }
  }
}
