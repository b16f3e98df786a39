import type {Logger} from 'pino';
import {z} from 'zod';

import {refusalFor} from '../refusal';
import type {Connection} from './connection';
import type {RawEvent} from './readEvent';

const repeatedId = z.string().max(100).optional().catch(undefined);
const subject = z.object({id: repeatedId, callId: repeatedId, channelId: repeatedId}).catch({});

/** Answers with `error`, naming the event and what it was about. The socket stays open. */
export function refuseEvent(
  log: Logger,
  connection: Connection,
  error: unknown,
  event?: RawEvent,
): void {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    log.error({err: error, event: event?.type}, 'An event failed');
  }
  connection.send({
    type: 'error',
    data: {...refusal.body, ...subject.parse(event?.data), event: event?.type},
  });
}
