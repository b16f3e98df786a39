import {z} from 'zod';

import {WAVEFORM_BARS} from './attachments';
import {FRAME_MS} from './audioFrame';
import {type Instant, idField, nameField} from './fields';
import {DAY_MS, MAX_TRANSMISSION_MS, SECOND_MS} from './limits';

export const MAX_CHANNEL_MEMBERS = 1000;
export const MAX_TRANSMISSION_FRAMES = MAX_TRANSMISSION_MS / FRAME_MS;
/** The floor frees when its holder has sent no frame for this long. */
export const FLOOR_SILENCE_MS = 4 * SECOND_MS;
export const HISTORY_LIFETIME_MS = DAY_MS;
export const TRANSMISSIONS_PER_PAGE = 30;
export const MAX_MISSED_LISTED = 100;

export interface PttChannel {
  id: string;
  companyId: string;
  name: string;
  kind: 'channel' | 'one_to_one';
  /** Leaves out anyone who is deactivated. */
  memberIds: string[];
  keepsHistory: boolean;
  /** The group chat whose name and members it follows. */
  conversationId: string | null;
}

/** Enough of a transmission to announce it or to play it. */
export interface TransmissionRef {
  channelId: string;
  transmissionId: string;
  speakerId: string;
  isEmergency: boolean;
}

export interface HeldFloor extends TransmissionRef {
  streamId: number;
}

export type Floor = HeldFloor | {channelId: string; speakerId: null; streamId: null};

export interface Audience {
  listenerCount: number;
  /** A few of them, to show as faces. `GET /channels/:id/listeners` has them all. */
  someListenerIds: string[];
}

/** A channel as one of its members finds it, from `GET /channels`. */
export interface MemberChannel extends PttChannel, Audience {
  floor: Floor;
  lastTalkedAt: Instant | null;
  /** The latest recordings that this member has not heard, oldest first. */
  missed: TransmissionRef[];
}

export interface Transmission extends TransmissionRef {
  startedAt: Instant;
  durationMs: number;
  /** False where history is turned off, and for an emergency in which nothing was said. */
  hasRecording: boolean;
  /** Loudness from start to end, 0 to 100. Empty if the speaker's phone sent none. */
  waveform: number[];
  heardCount: number;
  recipientCount: number;
}

/** `GET /channels/:id/transmissions`, newest first. */
export interface TransmissionsPage {
  transmissions: Transmission[];
  hasMore: boolean;
}

/** A row of `GET /transmissions/:id/hearings`. */
export interface Hearing {
  employeeId: string;
  state: 'live' | 'later' | 'not_yet';
  heardAt: Instant | null;
}

const channelFields = z.object({
  name: nameField,
  memberIds: z
    .array(idField)
    .max(MAX_CHANNEL_MEMBERS, `A channel can have at most ${MAX_CHANNEL_MEMBERS} members`)
    .overwrite(ids => [...new Set(ids)]),
  keepsHistory: z.boolean(),
});

/** `POST /admin/channels` */
export const newChannel = channelFields.partial({keepsHistory: true});
export type NewChannel = z.infer<typeof newChannel>;

/** `PATCH /admin/channels/:id` */
export const channelChange = channelFields.partial();
export type ChannelChange = z.infer<typeof channelChange>;

/** `POST /channels` opens the channel with one colleague, or that of a group chat. */
export const channelTarget = z.union(
  [z.object({employeeId: idField}), z.object({conversationId: idField})],
  'Name a colleague or a group chat',
);
export type ChannelTarget = z.infer<typeof channelTarget>;

export const transmissionsQuery = z.object({before: idField.optional()});

const inChannel = z.object({channelId: idField});

export const channelClientEvents = {
  'ptt.join': inChannel,
  'ptt.leave': inChannel,
  /** The answer repeats `id`, so that a phone can tell which of its presses was answered. */
  'ptt.press': inChannel.extend({id: idField.optional(), isEmergency: z.boolean().default(false)}),
  'ptt.release': inChannel.extend({
    waveform: z.array(z.int().min(0).max(100)).max(WAVEFORM_BARS).default([]),
  }),
  /** The phone has played all of a transmission. */
  'ptt.played': z.object({transmissionId: idField, wasLive: z.boolean()}),
};

export interface ChannelServerEvents {
  /** To every member at each change, and in answer to a join. */
  'ptt.floor': Floor;
  /** To the one phone whose press took the floor. */
  'ptt.granted': {channelId: string; streamId: number; id?: string};
  'ptt.busy': {channelId: string; speakerId: string; id?: string};
  /** To the other members, listening or not, as an emergency or a one-to-one transmission starts. */
  'ptt.alert': TransmissionRef;
  'ptt.audience': Audience & {channelId: string};
  /** A transmission has ended and is in the channel's history. */
  'ptt.stored': Transmission;
  /** To each phone of an employee whose `ptt.played` has been stored. */
  'ptt.noted': {channelId: string; transmissionId: string};
  'ptt.heard': {channelId: string; transmissionId: string; heardCount: number};
  'channel.changed': PttChannel;
  /** The channel was deleted, or this employee is no longer in it. */
  'channel.removed': {channelId: string};
}
