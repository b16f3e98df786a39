import type {ReceiptState} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {selectChatsPhase} from '../redux/chatsSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import type {ChatStore} from './chatStore';
import {retryDelayMs} from './retryDelay';
import {readOwed, settleReceipts} from './tables/receipts';

/** Few enough that a phone that is catching up does not hold up its company's messages. */
const RECEIPTS_AN_EVENT = 200;

/** Sends the receipts of one kind that are owed, a batch at a time, until the server confirms them. */
export class ReceiptSender {
  private isAwaitingAnswer = false;
  private tries = 0;
  private cancelRetry: Cancel = () => {};

  constructor(
    private readonly core: SessionCore,
    private readonly state: ReceiptState,
  ) {}

  start(chats: ChatStore): void {
    const {db, socket, store, inBackground, onClose} = this.core;
    chats.events.on('changed', () => inBackground(this.sendOwed()));
    onClose(watch(store, selectChatsPhase, () => inBackground(this.sendOwed())));
    socket.on('session.ready', () => this.sendAfresh());
    socket.on('receipt.ack', receipts => {
      if (receipts.state === this.state) {
        this.tries = 0;
        // The database takes these two in turn, so the next batch is read after this one has gone.
        inBackground(settleReceipts(db, receipts));
        this.sendAfresh();
      }
    });
    onClose(() => this.cancelRetry());
  }

  private sendAfresh(): void {
    this.cancelRetry();
    this.isAwaitingAnswer = false;
    this.core.inBackground(this.sendOwed());
  }

  private async sendOwed(): Promise<void> {
    const {db, services, socket, store} = this.core;
    // A first sync reaches back to what is undelivered, so a receipt would cut its later pages short.
    if (selectChatsPhase(store.getState()) !== 'ready') {
      return;
    }
    const messageIds = await readOwed(db, this.state, RECEIPTS_AN_EVENT);
    if (this.isAwaitingAnswer || messageIds.length === 0) {
      return;
    }
    if (socket.send(`receipt.${this.state}`, {messageIds})) {
      this.isAwaitingAnswer = true;
      this.cancelRetry = services.clock.after(retryDelayMs(this.tries), () => this.sendAfresh());
      this.tries += 1;
    }
  }
}
