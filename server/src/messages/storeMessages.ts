import type {Transaction} from 'sequelize';

import type {FileFacts, Message, NewMessage, SystemPayload} from '@earshot/protocol';

import {linkAttachments} from '../attachments/linkAttachments';
import {MEMBER_IDS} from '../conversations/access';
import {queryRows} from '../db/queryRows';
import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import {reserveSeqs} from '../sync/changeCounter';
import {sealContent, toMessage} from './content';

interface SystemMessage extends Pick<NewMessage, 'id' | 'conversationId' | 'body'> {
  kind: 'system';
  payload: SystemPayload;
  attachmentId?: null;
}

export interface Post {
  senderId: string;
  draft: NewMessage | SystemMessage;
}

export type Outcome =
  | {is: 'stored'; message: Message; memberIds: string[]}
  | {is: 'repeated'; message: Message}
  | {is: 'refused'; refusal: Refusal};

type Members = Map<string, string[]>;

async function findMembers(
  {db}: Services,
  posts: Post[],
  transaction: Transaction,
): Promise<Members> {
  const conversations = await queryRows<{id: string; memberIds: string[]}>(
    db,
    `SELECT id, ${MEMBER_IDS} FROM unnest($ids::uuid[]) conversation (id)`,
    {ids: [...new Set(posts.map(post => post.draft.conversationId))]},
    transaction,
  );
  return new Map(conversations.map(({id, memberIds}) => [id, memberIds]));
}

function isFromMember(members: Members, {senderId, draft}: Post): boolean {
  return members.get(draft.conversationId)?.includes(senderId) ?? false;
}

function firstOfEachId(posts: Post[]): Post[] {
  const seen = new Set<string>();
  return posts.filter(({draft}) => !seen.has(draft.id) && seen.add(draft.id));
}

/** A repeated id claims no file, or the file would be tied to the earlier message. */
async function linkFiles(
  services: Services,
  posts: Post[],
  transaction: Transaction,
): Promise<Map<string, FileFacts>> {
  const claims = posts.flatMap(({senderId, draft: {id, attachmentId}}) =>
    attachmentId ? [{messageId: id, senderId, attachmentId}] : [],
  );
  if (claims.length === 0) {
    return new Map();
  }
  const where = {id: claims.map(claim => claim.messageId)};
  const earlier = await services.db.Message.findAll({attributes: ['id'], where, transaction});
  const fresh = claims.filter(claim => !earlier.some(({id}) => id === claim.messageId));
  return linkAttachments(services, fresh, transaction);
}

function compose(
  {senderId, draft}: Post,
  seq: number,
  createdAt: string,
  file?: FileFacts,
): Message {
  return {
    id: draft.id,
    conversationId: draft.conversationId,
    senderId,
    seq,
    kind: draft.kind,
    body: draft.body ?? null,
    payload: file ? {...draft.payload, ...file} : (draft.payload ?? null),
    attachmentId: draft.attachmentId ?? null,
    createdAt,
    deletedAt: null,
    tick: 'sent',
  } as Message;
}

/** Answers with the ids that were new. */
async function insertMessages(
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

function refusalOf(post: Post, members: Members): Refusal {
  if (!isFromMember(members, post)) {
    return notFound('conversation');
  }
  return post.draft.attachmentId
    ? notFound('attachment')
    : new Refusal(409, 'id_in_use', 'Another message has that id');
}

/**
 * Stores a batch of texts in three statements, whatever its size, and answers with a way to look
 * up what became of each. One that is refused or repeated takes nothing from the others.
 */
export async function storeMessages(
  services: Services,
  companyId: string,
  posts: Post[],
  transaction: Transaction,
): Promise<(post: Post) => Outcome> {
  const {db, clock, keys} = services;
  const key = await keys.forCompany(companyId, transaction);
  const firstSeq = await reserveSeqs(services, companyId, posts.length, transaction);
  const members = await findMembers(services, posts, transaction);
  const allowed = firstOfEachId(posts.filter(post => isFromMember(members, post)));
  const files = await linkFiles(services, allowed, transaction);

  const now = new Date(clock.now()).toISOString();
  const composed = new Map(
    allowed
      .filter(({draft}) => !draft.attachmentId || files.has(draft.id))
      .map((post, index) => [post, compose(post, firstSeq + index, now, files.get(post.draft.id))]),
  );
  const newIds = await insertMessages(services, key, [...composed.values()], transaction);

  const storedAs = (post: Post): Message | undefined =>
    newIds.has(post.draft.id) ? composed.get(post) : undefined;
  const otherIds = posts.filter(post => !storedAs(post)).map(post => post.draft.id);
  const earlier =
    otherIds.length > 0 ? await db.Message.findAll({where: {id: otherIds}, transaction}) : [];

  return post => {
    const message = storedAs(post);
    if (message) {
      return {is: 'stored', message, memberIds: members.get(message.conversationId) ?? []};
    }
    const original = earlier.find(
      row => row.id === post.draft.id && row.senderId === post.senderId,
    );
    return original
      ? {is: 'repeated', message: toMessage(key, original, post.senderId)}
      : {is: 'refused', refusal: refusalOf(post, members)};
  };
}
