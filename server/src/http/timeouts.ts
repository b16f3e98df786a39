import type {ServerOptions} from 'node:http';

import {HOUR_MS, SECOND_MS} from '@earshot/protocol';

export const SERVER_TIMEOUTS: ServerOptions = {
  headersTimeout: 20 * SECOND_MS,
  // Node's five minutes would cut off a 100 MB upload over a weak signal.
  requestTimeout: 6 * HOUR_MS,
  // Longer than a proxy keeps an idle connection, so that it never reuses one that we have closed.
  keepAliveTimeout: 125 * SECOND_MS,
};
