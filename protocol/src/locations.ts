import {z} from 'zod';

import {type Instant, idField, instantField} from './fields';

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

/** The phone makes one each time that sharing is turned on. One that has ended stays ended. */
const shareId = idField.optional();

export const locationClientEvents = {
  'location.update': position.extend({expiresAt: instantField.nullish(), shareId}),
  'location.stop': z.object({shareId}),
  'location.watch': z.object({isWatching: z.boolean()}),
};

export interface LocationChanges {
  locations: LocationShare[];
  /** The employees who no longer share. */
  goneIds: string[];
}

export interface LocationServerEvents {
  /** Answers a stop, and an update for a share that has ended. */
  'location.ended': {shareId?: string};
  /** Answers a watch. Changes follow until the watch or the connection ends. */
  'location.all': {locations: LocationShare[]};
  'location.changed': LocationChanges;
}
