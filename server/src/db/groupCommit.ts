import {setImmediate} from 'node:timers/promises';

const FULL_BATCH_ITEMS = 500;

interface Batch<Item> {
  items: Item[];
  hasStarted: boolean;
  written: Promise<void>;
}

/**
 * Writes one batch at a time for each key, in order. What arrives while one is being written goes
 * together in the next. There is no timer, so a lone item does not wait.
 */
export class GroupCommit<Item> {
  private readonly lastBatches = new Map<string, Batch<Item>>();

  constructor(private readonly write: (key: string, items: Item[]) => Promise<void>) {}

  /** Settles as the batch that takes these items does. */
  add(key: string, items: Item[]): Promise<void> {
    const last = this.lastBatches.get(key);
    const hasRoom = last && !last.hasStarted && last.items.length < FULL_BATCH_ITEMS;
    const batch = hasRoom ? last : this.queueBatch(key, last?.written ?? setImmediate());
    batch.items.push(...items);
    return batch.written;
  }

  private queueBatch(key: string, turn: Promise<void>): Batch<Item> {
    const start = async (): Promise<void> => {
      batch.hasStarted = true;
      try {
        await this.write(key, batch.items);
      } finally {
        if (this.lastBatches.get(key) === batch) {
          this.lastBatches.delete(key);
        }
      }
    };
    const batch: Batch<Item> = {items: [], hasStarted: false, written: turn.then(start, start)};
    this.lastBatches.set(key, batch);
    return batch;
  }
}
