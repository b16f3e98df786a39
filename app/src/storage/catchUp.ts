import {Mutex} from 'async-mutex';

import {MINUTE_MS, type Page, UNKNOWN_CURSOR} from '@earshot/protocol';

import {failureOf} from '../apis/failure';
import type {Cancel, SqlQueries} from '../device/types';
import {retryDelayMs} from '../messenger/retryDelay';
import type {SessionCore} from '../session/sessionCore';
import {readRecord, writeRecord} from './records';

/** Live events do not move the cursor, so this bounds what a reconnect fetches a second time. */
const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

export type SaveCursor = (transaction: SqlQueries) => Promise<void>;

/** Something on the server that the phone keeps a copy of. */
export interface Feed<P extends Page> {
  /** Names the record that holds its cursor. */
  name: string;
  fetch(cursor?: string): Promise<P>;
  /** Must save the cursor in the same transaction as the page. */
  store(page: P, saveCursor: SaveCursor): Promise<void>;
  /** Drops the copy, which is ahead of a server that was restored from a backup. */
  clear(saveCursor: SaveCursor): Promise<void>;
  onCaughtUp(): void;
  onFailed(): void;
}

interface Progress {
  cursor?: string;
  hasCaughtUp: boolean;
}

/** Pages through a feed at each connect and whenever asked, and tries again until it gets through. */
export class CatchUp<P extends Page> {
  private readonly turns = new Mutex();
  private nextRun: Promise<void> | null = null;
  private progress: Progress = {hasCaughtUp: false};
  private failedRuns = 0;
  private cancelTimer: Cancel = () => {};

  constructor(
    private readonly core: SessionCore,
    private readonly feed: Feed<P>,
  ) {}

  async start(): Promise<void> {
    const {db, socket, inBackground, onClose} = this.core;
    this.progress = (await readRecord<Progress>(db, this.feed.name)) ?? this.progress;
    if (this.progress.hasCaughtUp) {
      this.feed.onCaughtUp();
    }
    socket.on('session.ready', () => inBackground(this.run()));
    onClose(() => this.turns.runExclusive(() => this.cancelTimer()));
  }

  /** Resolves once the phone has all that the server had when this was called. */
  run(): Promise<void> {
    this.nextRun ??= this.turns.runExclusive(async () => {
      this.nextRun = null;
      try {
        await this.fetchAll();
      } catch (error) {
        this.feed.onFailed();
        this.runIn(retryDelayMs(this.failedRuns));
        this.failedRuns += 1;
        throw error;
      }
      this.failedRuns = 0;
      this.feed.onCaughtUp();
      this.runIn(CHECK_INTERVAL_MS * (0.5 + Math.random()));
    });
    return this.nextRun;
  }

  private runIn(delayMs: number): void {
    const {services, socket, inBackground} = this.core;
    this.cancelTimer();
    this.cancelTimer = services.clock.after(delayMs, () => {
      if (socket.isReady) {
        inBackground(this.run());
      }
    });
  }

  private async fetchAll(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await this.fetchNext();
      hasMore = page.hasMore;
      const progress = {cursor: page.cursor, hasCaughtUp: this.progress.hasCaughtUp || !hasMore};
      await this.feed.store(page, transaction =>
        writeRecord(transaction, this.feed.name, progress),
      );
      this.progress = progress;
    }
  }

  private async fetchNext(): Promise<P> {
    try {
      return await this.feed.fetch(this.progress.cursor);
    } catch (error) {
      if (failureOf(error).code !== UNKNOWN_CURSOR) {
        throw error;
      }
      const progress = {hasCaughtUp: false};
      await this.feed.clear(transaction => writeRecord(transaction, this.feed.name, progress));
      this.progress = progress;
      return this.feed.fetch();
    }
  }
}
