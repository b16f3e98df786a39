import {MINUTE_MS} from '@earshot/protocol';
import {queryRows} from '@earshot/server/src/db/queryRows';
import {recordReceipts} from '@earshot/server/src/receipts/recordReceipts';
import type {Services} from '@earshot/server/src/services';
import {reserveSeqs} from '@earshot/server/src/sync/changeCounter';

import type {DemoCrew} from './company';
import {at} from './post';

interface Sent {
  messageId: string;
  kind: string;
  createdAt: Date;
  recipientIds: string[];
}

function listByTime({db}: Services, companyId: string): Promise<Sent[]> {
  return queryRows(
    db,
    `SELECT id AS "messageId", kind, created_at AS "createdAt", json_agg(viewer_id) AS "recipientIds"
     FROM visible_messages
     WHERE viewer_id <> sender_id
       AND conversation_id IN (SELECT id FROM conversations WHERE company_id = $companyId)
     GROUP BY id, kind, created_at, seq ORDER BY created_at, seq`,
    {companyId},
  );
}

function renumber(services: Services, companyId: string, messages: Sent[]): Promise<void> {
  const ids = messages.map(message => message.messageId);
  return services.db.transaction(async transaction => {
    const firstSeq = await reserveSeqs(services, companyId, ids.length, transaction);
    await services.db.sequelize.query(
      'UPDATE messages SET seq = $firstSeq::bigint + array_position($ids::uuid[], id) - 1 WHERE id = ANY($ids)',
      {bind: {ids, firstSeq}, transaction},
    );
  });
}

/**
 * The last seed. The others post their messages subject by subject, so this puts them all in the
 * order of their times. Then it has people receive and read them, but for a few of the latest.
 */
export async function settleChats(services: Services, crew: DemoCrew): Promise<void> {
  const {ana, omar, tom, zara} = crew;
  const messages = await listByTime(services, ana.companyId);
  await renumber(services, ana.companyId, messages);
  const lately = at(services, '09:15').clock.now();

  for (const {messageId, kind, createdAt, recipientIds} of messages) {
    const isRecent = createdAt.getTime() > lately;
    const outOfRange = isRecent ? [tom] : [];
    const busy = isRecent || kind === 'system' ? [ana, omar, zara] : [];
    const steps = [
      {state: 'delivered', afterMs: 0, missing: outOfRange},
      {state: 'read', afterMs: MINUTE_MS, missing: [...outOfRange, ...busy]},
    ] as const;
    for (const {state, afterMs, missing} of steps) {
      const receipts = recipientIds
        .filter(id => !missing.some(person => person.employeeId === id))
        .map(employeeId => ({messageId, employeeId, state}));
      const clock = {now: () => createdAt.getTime() + afterMs};
      await recordReceipts({...services, clock}, ana.companyId, receipts);
    }
  }
}
