import {MINUTE_MS, SECOND_MS} from '@earshot/protocol';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

/** 2, 4, 8 … up to 60 seconds. */
export function retryDelayMs(earlierTries: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierTries, LONGEST_RETRY_MS);
}
