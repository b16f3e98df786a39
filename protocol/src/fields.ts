import {z} from 'zod';

import {MAX_NAME_CHARACTERS} from './limits';

/** An ISO 8601 time. */
export type Instant = string;

/** Lower-cased as PostgreSQL returns it, so that ids compare equal as strings. */
export const idField = z.guid('An id is missing or not valid').toLowerCase();

const NOT_A_TIME = 'Give a date and time with its zone, such as 2027-03-01T09:30:00Z';

/** ISO 8601 lets the seconds be left out. */
export const instantField = z.union(
  [
    z.iso.datetime({offset: true}),
    z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
  ],
  NOT_A_TIME,
);

/** One line of text as a person typed or pasted it: stray breaks and spaces are tidied away. */
export function tidyLine(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

export const lineField = z
  .string()
  .overwrite(tidyLine)
  .max(MAX_NAME_CHARACTERS, `Use at most ${MAX_NAME_CHARACTERS} characters`);

export const nameField = lineField.min(1, 'Enter a name');

/** A line that may be left out. One left blank reads as null. */
export const optionalLineField = lineField.transform(line => line || null).nullish();
