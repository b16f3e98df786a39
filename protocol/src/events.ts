import type {z} from 'zod';

import type {AccountServerEvents} from './accounts';
import {type CallServerEvents, callClientEvents} from './calls';
import {type ChannelServerEvents, channelClientEvents} from './channels';
import {type LocationServerEvents, locationClientEvents} from './locations';
import {type MessageServerEvents, messageClientEvents} from './messages';
import {type SessionServerEvents, sessionClientEvents} from './session';
import {type SyncServerEvents, syncClientEvents} from './sync';

/** The schema of each event that a phone may send. */
export const clientEvents = {
  ...sessionClientEvents,
  ...messageClientEvents,
  ...syncClientEvents,
  ...channelClientEvents,
  ...callClientEvents,
  ...locationClientEvents,
};

export type ClientEventType = keyof typeof clientEvents;
/** An event's data as the phone writes it. */
export type ClientEventInput<T extends ClientEventType> = z.input<(typeof clientEvents)[T]>;
/** An event's data once the server has parsed it. */
export type ClientEventData<T extends ClientEventType> = z.output<(typeof clientEvents)[T]>;

/** The data of each event that the server sends. A phone ignores types that it does not know. */
export type ServerEvents = SessionServerEvents &
  AccountServerEvents &
  MessageServerEvents &
  SyncServerEvents &
  ChannelServerEvents &
  CallServerEvents &
  LocationServerEvents;

export type ServerEventType = keyof ServerEvents;
export type ServerEvent = {
  [T in ServerEventType]: {type: T; data: ServerEvents[T]};
}[ServerEventType];
