import {type Instant, type LocationPayload, type LocationShare, MINUTE_MS} from '@earshot/protocol';

import {timeAgo} from '../format/time';
import type {ChatMessageOf} from '../messenger/types';

const STALE_AFTER_MS = 30 * MINUTE_MS;

export type LocationMessage = ChatMessageOf<'location'>;

export interface Pin extends LocationPayload {
  /** The employee's id for a live position, and the message's for one that was sent. */
  id: string;
  employeeId: string;
  at: Instant;
  isStale: boolean;
  /** The chat that it was sent to. Null for a live position. */
  conversationId: string | null;
}

function isStale(at: Instant, now: number): boolean {
  return now - Date.parse(at) > STALE_AFTER_MS;
}

/** A share whose time is up is left out, also while the server cannot be heard. */
export function pinsOf(shares: LocationShare[], messages: LocationMessage[], now: number): Pin[] {
  const live = shares
    .filter(({expiresAt}) => expiresAt === null || Date.parse(expiresAt) > now)
    // A fixed order keeps a list or a cluster from reshuffling each time that someone moves.
    .sort((one, other) => (one.employeeId < other.employeeId ? -1 : 1))
    .map(({updatedAt, expiresAt, ...share}) => ({
      ...share,
      id: share.employeeId,
      at: updatedAt,
      conversationId: null,
    }));
  const sent = messages.map(({id, payload, senderId, createdAt, conversationId}) => ({
    ...payload,
    id,
    employeeId: senderId,
    at: createdAt,
    conversationId,
  }));
  return [...live, ...sent].map(pin => ({...pin, isStale: isStale(pin.at, now)}));
}

/** "Updated just now", "Last seen 42 min ago" or "Sent 3 min ago". */
export function pinAge(pin: Pin, now: number): string {
  const whileFresh = pin.conversationId ? 'Sent' : 'Updated';
  return `${pin.isStale ? 'Last seen' : whileFresh} ${timeAgo(pin.at, now)}`;
}
