import {SECOND_MS} from '@earshot/protocol';

const FIRST_DELAY_MS = SECOND_MS / 2;
export const MAX_RECONNECT_DELAY_MS = 8 * SECOND_MS;

/** Doubles with each failed try, at a random point so that a whole site does not return at once. */
export function reconnectDelayMs(failedTries: number): number {
  return Math.random() * Math.min(FIRST_DELAY_MS * 2 ** failedTries, MAX_RECONNECT_DELAY_MS);
}
