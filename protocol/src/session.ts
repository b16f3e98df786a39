import {z} from 'zod';

import type {RefusalBody} from './errors';

/** The code of a 401, and the reason of a `signedOut` close. The first two wipe the phone. */
export const SESSION_END_REASONS = ['deactivated', 'revoked', 'expired'] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

/** A phone reconnects and syncs after every close but `signedOut`. */
export const CLOSE_CODES = {
  misbehaved: 1008,
  restarting: 1012,
  tryAgain: 1013,
  signedOut: 4401,
} as const;

export const sessionClientEvents = {
  'session.hello': z.object({token: z.string().max(200)}),
  'session.ping': z.object({}),
};

export interface SessionServerEvents {
  'session.ready': {employeeId: string; sessionId: string; serverTime: string};
  /** Sent every few seconds, and in answer to a ping, so that a phone can tell a dead link. */
  'session.pulse': Record<string, never>;
  /** `event` names what was refused, and its `id`, `callId` or `channelId` is repeated. */
  error: RefusalBody & {event?: string; id?: string; callId?: string; channelId?: string};
}

export const PULSE_INTERVAL_MS = 10_000;
