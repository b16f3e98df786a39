import {randomInt} from 'node:crypto';

/** Random, so that nodes need not agree on it, and small enough for a PostgreSQL `integer`. */
export function newStreamId(): number {
  return randomInt(1, 2 ** 31);
}
