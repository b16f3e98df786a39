import {z} from 'zod';

import {type Instant, instantField} from './fields';

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
});
export type Position = z.infer<typeof position>;

export interface LocationShare extends Position {
  employeeId: string;
  updatedAt: Instant;
  /** Null while sharing until turned off. */
  expiresAt: Instant | null;
}

export const locationClientEvents = {
  'location.update': position.extend({expiresAt: instantField.nullish()}),
};

export interface LocationServerEvents {
  'location.moved': LocationShare;
}
