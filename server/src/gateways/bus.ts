export type BusListener<M> = (message: M) => void;

export interface Subscription {
  /** Resolves once messages from other nodes are arriving too. It never rejects. */
  ready: Promise<void>;
  end(): void;
}

/** Carries events and audio between nodes. It may lose them; the database may not. */
export interface Bus {
  /** Listeners on this node have heard the message by the time this returns. */
  publish<M>(topic: string, message: M): void;
  subscribe<M>(topic: string, listener: BusListener<M>): Subscription;
  /** Calls back once the bus works again after a spell in which it may have lost messages. */
  onGap(listener: () => void): void;
}
