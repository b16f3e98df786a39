import {isSameDay} from 'date-fns';

import {type Instant, MINUTE_MS} from '@earshot/protocol';

import type {ChatMessage, Thread} from '../../../messenger/types';

/** One person's messages form a run under one name, until they pause for this long. */
const RUN_PAUSE_MS = 5 * MINUTE_MS;

export const UNREAD_LINE_KEY = 'unread';

export type TimelineRow =
  | {type: 'day'; key: string; day: Instant}
  | {type: 'unread'; key: string}
  | {type: 'message'; key: string; message: ChatMessage; startsRun: boolean};

function continuesRun(above: TimelineRow | undefined, message: ChatMessage): boolean {
  return (
    above?.type === 'message' &&
    above.message.kind !== 'system' &&
    above.message.senderId === message.senderId &&
    Date.parse(message.createdAt) - Date.parse(above.message.createdAt) < RUN_PAUSE_MS
  );
}

/** An unsent message stands last however old it is, and must not bring back an earlier day. */
function isOnLaterDay(message: ChatMessage, latestMs: number): boolean {
  const createdMs = Date.parse(message.createdAt);
  return createdMs > latestMs && !isSameDay(createdMs, latestMs);
}

/**
 * A thread's messages, with a line at each new day and above the first unread one. A message that
 * has been the top one keeps its sender's name, so that no row shrinks as a page loads above it.
 */
export function timelineOf(
  {messages, hasOlder, firstUnreadId}: Thread,
  formerTopIds: ReadonlySet<string>,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  // The first day may have begun on an older page. A line that moved would take the list with it.
  let latestMs = hasOlder && messages[0] ? Date.parse(messages[0].createdAt) : 0;
  for (const message of messages) {
    if (isOnLaterDay(message, latestMs)) {
      rows.push({type: 'day', key: `day of ${message.id}`, day: message.createdAt});
      latestMs = Date.parse(message.createdAt);
    }
    if (message.id === firstUnreadId) {
      rows.push({type: 'unread', key: UNREAD_LINE_KEY});
    }
    const startsRun = formerTopIds.has(message.id) || !continuesRun(rows.at(-1), message);
    rows.push({type: 'message', key: message.id, message, startsRun});
  }
  return rows;
}

/** Where the list opens to show this row, with its day's line if it has one. Undefined is the end. */
export function startIndexOf(rows: TimelineRow[], key: string | null): number | undefined {
  const index = rows.findIndex(row => row.key === key);
  if (index < 0) {
    return undefined;
  }
  return rows[index - 1]?.type === 'day' ? index - 1 : index;
}
