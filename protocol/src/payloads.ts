import {z} from 'zod';

import type {MediaKind, MediaPayload} from './attachments';
import {instantField, lineField, nameField, optionalLineField} from './fields';
import {position} from './locations';

const MAX_URL_CHARACTERS = 4000;
const MAX_NOTE_CHARACTERS = 1000;
export const MAX_CONTACT_PHONES = 10;
const MAX_EMAIL_CHARACTERS = 254;

export const linkPayload = z.object({
  url: z
    .url({protocol: /^https?$/, error: 'Enter a web address that starts with http or https'})
    .max(MAX_URL_CHARACTERS, 'This web address is too long'),
  title: optionalLineField,
});
export type LinkPayload = z.output<typeof linkPayload>;

export const locationPayload = position.partial({accuracyM: true});
export type LocationPayload = z.output<typeof locationPayload>;

export const meetingPayload = z
  .object({
    title: lineField.min(1, 'Enter a title'),
    startsAt: instantField,
    endsAt: instantField,
    place: optionalLineField,
    note: z
      .string()
      .max(MAX_NOTE_CHARACTERS, `Use at most ${MAX_NOTE_CHARACTERS} characters`)
      .nullish(),
  })
  .refine(({startsAt, endsAt}) => Date.parse(endsAt) > Date.parse(startsAt), {
    error: 'The end must be after the start',
    path: ['endsAt'],
  });
export type MeetingPayload = z.output<typeof meetingPayload>;

export const contactPayload = z.object({
  name: nameField,
  company: optionalLineField,
  phones: z
    .array(lineField.min(1, 'Enter a phone number'))
    .max(MAX_CONTACT_PHONES, `Use at most ${MAX_CONTACT_PHONES} phone numbers`),
  email: z.string().trim().max(MAX_EMAIL_CHARACTERS, 'This address is too long').nullish(),
});
export type ContactPayload = z.output<typeof contactPayload>;

/** Only the server posts these. A missed call is from the one who called. */
export interface SystemPayload {
  event: 'missed_call';
}

/** A message's kind, with the payload that goes with it. */
export type KindAndPayload =
  | {kind: 'text'; payload: null}
  | {kind: MediaKind; payload: MediaPayload}
  | {kind: 'link'; payload: LinkPayload}
  | {kind: 'location'; payload: LocationPayload}
  | {kind: 'meeting'; payload: MeetingPayload}
  | {kind: 'contact'; payload: ContactPayload}
  | {kind: 'system'; payload: SystemPayload};

export type MessageKind = KindAndPayload['kind'];
