import type {SyncPage} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import type {Services} from '../services';

export const SYNC_PAGE_MESSAGES = 1000;
const SYNC_PAGE_BYTES = 512 * 1024;

interface Change {
  messageId: string;
  seq: number;
  bytes: number | null;
}

export interface ChangePage {
  messageIds: string[];
  /** The seq of its last change, if more follow. */
  stoppedAtSeq?: number;
}

function firstPageOf(changes: Change[]): ChangePage {
  const messageIds: string[] = [];
  let pageBytes = 0;
  for (const {messageId, seq, bytes} of changes) {
    messageIds.push(messageId);
    pageBytes += bytes ?? 0;
    if (messageIds.length === SYNC_PAGE_MESSAGES || pageBytes >= SYNC_PAGE_BYTES) {
      return {messageIds, stoppedAtSeq: seq};
    }
  }
  return {messageIds};
}

/**
 * The messages that were sent or deleted between two seqs, or whose tick moved. Oldest first.
 * Each part reads one index, and leaves it to `findMessages` to drop what the employee may not see.
 */
export async function listChangedMessages(
  {db}: Services,
  range: {employeeId: string; afterSeq: number; untilSeq: number},
): Promise<ChangePage> {
  const changes = await queryRows<Change>(
    db,
    `SELECT id AS "messageId", place::float8 AS seq, bytes FROM (
       SELECT change.* FROM conversation_members member, LATERAL (
         (SELECT id, seq AS place, octet_length(content) AS bytes FROM messages
          WHERE conversation_id = member.conversation_id
            AND seq > greatest(member.joined_seq, $afterSeq)
          ORDER BY seq LIMIT $limit)
         UNION ALL
         (SELECT id, deleted_seq, 0 FROM messages
          WHERE conversation_id = member.conversation_id AND deleted_seq > $afterSeq
          ORDER BY deleted_seq LIMIT $limit)
       ) change
       WHERE member.employee_id = $employeeId AND NOT member.has_left
       UNION ALL
       (SELECT id, tick_seq, octet_length(content) FROM messages
        WHERE sender_id = $employeeId AND tick_seq > $afterSeq
        ORDER BY tick_seq LIMIT $limit)
     ) change
     WHERE place <= $untilSeq ORDER BY place LIMIT $limit`,
    {...range, limit: SYNC_PAGE_MESSAGES},
  );
  return firstPageOf(changes);
}

/** The messages of a first sync. Newest first, so that a phone shows the present at once. */
export async function listFirstMessages(
  {db}: Services,
  range: {employeeId: string; beforeSeq: number},
  starts: SyncPage['historyStarts'],
): Promise<ChangePage> {
  const changes = await queryRows<Change>(
    db,
    `SELECT message.id AS "messageId", message.seq::float8, message.bytes
     FROM conversation_members member
     LEFT JOIN unnest($conversationIds::uuid[], $seqs::bigint[]) start (conversation_id, seq)
       USING (conversation_id),
     LATERAL (
       SELECT id, seq, octet_length(content) AS bytes FROM messages
       WHERE conversation_id = member.conversation_id
         AND seq >= coalesce(start.seq, member.joined_seq + 1) AND seq < $beforeSeq
       ORDER BY seq DESC LIMIT $limit
     ) message
     WHERE member.employee_id = $employeeId AND NOT member.has_left
     ORDER BY message.seq DESC LIMIT $limit`,
    {
      ...range,
      conversationIds: starts.map(start => start.conversationId),
      seqs: starts.map(start => start.seq),
      limit: SYNC_PAGE_MESSAGES,
    },
  );
  return firstPageOf(changes);
}
