import type {Transaction} from 'sequelize';

import type {Message} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import type {Services} from '../services';
import {sealContent} from './content';

/** Returns the ids that were new. */
export async function insertMessages(
  {db}: Services,
  key: Buffer,
  messages: Message[],
  transaction: Transaction,
): Promise<Set<string>> {
  const rows = messages.map(message => ({
    id: message.id,
    conversation_id: message.conversationId,
    sender_id: message.senderId,
    seq: message.seq,
    kind: message.kind,
    content: `\\x${sealContent(key, message).toString('hex')}`,
    attachment_id: message.attachmentId,
    created_at: message.createdAt,
    tick: message.tick,
  }));
  const inserted = await queryRows<{id: string}>(
    db,
    `INSERT INTO messages SELECT * FROM json_populate_recordset(NULL::messages, $rows)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    {rows: JSON.stringify(rows)},
    transaction,
  );
  return new Set(inserted.map(({id}) => id));
}
