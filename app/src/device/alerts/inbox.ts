import type {Cancel} from '../types';

type Reader<Item> = (item: Item) => Promise<void> | void;

/** A tap or a push may be what starts the app, so it waits here until a session is open to take it. */
export class Inbox<Item> {
  private reader: Reader<Item> | null = null;
  private readonly waiting: ((reader: Reader<Item>) => void)[] = [];

  /** Resolves once the item has been dealt with, after which the system may put the app to sleep. */
  async put(item: Item): Promise<void> {
    const read =
      this.reader ?? (await new Promise<Reader<Item>>(resolve => this.waiting.push(resolve)));
    await read(item);
  }

  readWith(reader: Reader<Item>): Cancel {
    this.reader = reader;
    this.handWaitingTo(reader);
    return () => {
      this.reader = null;
    };
  }

  discardWaiting(): void {
    this.handWaitingTo(() => {});
  }

  private handWaitingTo(reader: Reader<Item>): void {
    this.waiting.splice(0).forEach(handTo => handTo(reader));
  }
}
