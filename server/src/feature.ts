import type {Router} from 'express';

import type {ClientEventData, ClientEventType} from '@earshot/protocol';

import type {Connection} from './socket/connection';

export interface Routers {
  /** Needs no session. */
  open: Router;
  /** Needs an employee's session; see `callerOf`. */
  signedIn: Router;
  /** Mounted at /admin, and needs an administrator's session. */
  admin: Router;
}

export type EventHandler<T extends ClientEventType> = (
  connection: Connection,
  data: ClientEventData<T>,
) => Promise<void> | void;

type EventHandlers = {[T in ClientEventType]?: EventHandler<T>};

/** Acts on deadlines that have passed. Every node runs it, perhaps at the same moment. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

/**
 * What one feature plugs into the server. For each connection, a feature's `onConnect`, events and
 * `onDisconnect` run one at a time and in order. Different features never wait for each other.
 */
export interface Feature {
  routes?(routers: Routers): void;
  events?: EventHandlers;
  onConnect?(connection: Connection): Promise<void> | void;
  onDisconnect?(connection: Connection): Promise<void> | void;
  sweeps?: Sweep[];
}
