import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

import {MEDIA_KINDS, RECORDING_TOO_LONG, isTooLong, mediaDetails} from './attachments';
import {type Instant, idField, instantField} from './fields';
import {MAX_TEXT_CHARACTERS} from './limits';
import {
  type KindAndPayload,
  contactPayload,
  linkPayload,
  locationPayload,
  meetingPayload,
} from './payloads';
import {firstUrlIn} from './webAddress';

/** The longest emoji takes 15. Without a bound, one letter could carry any number of accents. */
const MAX_CODE_UNITS_A_CHARACTER = 16;
const MAX_RECEIPTS_AN_EVENT = 1000;
export const HISTORY_PAGE_MESSAGES = 50;
export const TEXT_TOO_LONG = 'Messages are limited to 4,000 characters';

/** Counts as a person would: an emoji is one character, however many code points make it. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isTextTooLong(text: string): boolean {
  if (text.length <= MAX_TEXT_CHARACTERS) {
    return false;
  }
  return (
    text.length > MAX_TEXT_CHARACTERS * MAX_CODE_UNITS_A_CHARACTER ||
    countCharacters(text) > MAX_TEXT_CHARACTERS
  );
}

/** How far a stored message has got, in order. `read` is read by every recipient. */
export const TICKS = ['sent', 'delivered_to_some', 'delivered_to_all', 'read'] as const;
export type Tick = (typeof TICKS)[number];

/** A deleted message keeps its place, as a text with no body. */
export type Message = KindAndPayload & {
  id: string;
  conversationId: string;
  senderId: string;
  /** Its place in the server's order. Unique in a company, with gaps. */
  seq: number;
  /** The text, or the caption of any other kind. */
  body: string | null;
  attachmentId: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
  /** Stays `sent` for everyone but the sender. */
  tick: Tick;
};

/** A row of `GET /messages/:id/receipts`. A time that is null is pending. */
export interface Receipt {
  messageId: string;
  employeeId: string;
  deliveredAt: Instant | null;
  readAt: Instant | null;
}

export type ReceiptState = 'delivered' | 'read';

/** `GET /conversations/:id/messages`, where `before` is a message's id or a time. */
export const historyQuery = z.object({
  before: z
    .union(
      [z.literal(''), idField, instantField.transform(time => new Date(time))],
      'Give the id of a message, or a date and time with its zone',
    )
    .optional(),
});

export interface HistoryPage {
  /** Oldest first. */
  messages: Message[];
  hasMore: boolean;
}

const textField = z.string('Type a message').refine(text => !isTextTooLong(text), TEXT_TOO_LONG);

const anyKind = z.object({
  id: idField,
  conversationId: idField,
  body: textField.nullish(),
  attachmentId: z.null('This kind of message carries no file').optional(),
});

const linkMessage = anyKind.extend({kind: z.literal('link'), payload: linkPayload});

/** A link whose payload names no address takes the first one in its body. */
const newLink = linkMessage
  .extend({payload: z.looseObject({}).nullish()})
  .transform((link): unknown => ({
    ...link,
    payload: {url: firstUrlIn(link.body ?? ''), ...link.payload},
  }))
  .pipe(linkMessage);

const emptyPayload = z.strictObject({}, 'A text message carries no payload').transform(() => null);

export const newMessage = z.discriminatedUnion(
  'kind',
  [
    anyKind.extend({
      kind: z.literal('text'),
      body: textField.regex(/\S/, 'Type a message'),
      payload: emptyPayload.nullish(),
    }),
    anyKind
      .extend({kind: z.enum(MEDIA_KINDS), payload: mediaDetails.nullish(), attachmentId: idField})
      .refine(({kind, payload}) => !isTooLong(kind, payload ?? {}), RECORDING_TOO_LONG.message),
    newLink,
    anyKind.extend({kind: z.literal('location'), payload: locationPayload}),
    anyKind.extend({kind: z.literal('meeting'), payload: meetingPayload}),
    anyKind.extend({kind: z.literal('contact'), payload: contactPayload}),
  ],
  'That kind of message cannot be sent',
);
export type NewMessage = z.output<typeof newMessage>;

const receipts = z.object({
  messageIds: z
    .array(idField)
    .max(MAX_RECEIPTS_AN_EVENT, `Send at most ${MAX_RECEIPTS_AN_EVENT} receipts at a time`),
});

export const messageClientEvents = {
  'message.send': newMessage,
  'message.delete': z.object({id: idField}),
  'receipt.delivered': receipts,
  'receipt.read': receipts,
};

export interface TickUpdate {
  messageId: string;
  tick: Tick;
}

export interface MessageServerEvents {
  /** The message as it was stored, to the socket that sent it. Every other socket gets `new`. */
  'message.ack': Message;
  'message.new': Message;
  'message.deleted': Message;
  /** To the sender, only when a tick moves on. */
  'receipt.update': {ticks: TickUpdate[]};
  /** These receipts are stored, so the phone need not send them again. */
  'receipt.ack': {messageIds: string[]; state: ReceiptState};
  /** To all of the reader's own phones. */
  'conversation.read': {conversationId: string; readSeq: number};
}
