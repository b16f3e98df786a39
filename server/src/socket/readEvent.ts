import {z} from 'zod';

import {Refusal} from '../refusal';

const envelope = z.object({type: z.string().max(100), data: z.unknown().default({})});

export type RawEvent = z.infer<typeof envelope>;

/** Reads a text frame's envelope. The event's own schema checks its data. */
export function readEvent(bytes: Buffer): RawEvent {
  try {
    return envelope.parse(JSON.parse(bytes.toString()));
  } catch {
    throw new Refusal(400, 'malformed', 'An event is JSON with a type and data');
  }
}
