import type {Transaction} from 'sequelize';

import type {FileFacts, Message} from '@earshot/protocol';

import {linkAttachments} from '../attachments/linkAttachments';
import {MEMBER_IDS} from '../conversations/access';
import {queryRows} from '../db/queryRows';
import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import {reserveSeqs} from '../sync/changeCounter';
import {type StoredMessage, toMessage} from './content';
import {insertMessages} from './insertMessages';
import {type Post, composeMessage} from './post';

export type Outcome<P extends Post> =
  | {status: 'stored'; post: P; message: Message; memberIds: string[]}
  | {status: 'repeated'; post: P; message: Message}
  | {status: 'refused'; post: P; refusal: Refusal};

/** Each conversation's present members, by its id. */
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

function isFromMember({senderId, draft}: Post, members: Members): boolean {
  return members.get(draft.conversationId)?.includes(senderId) ?? false;
}

function firstOfEachId(posts: Post[]): Post[] {
  const firsts = new Map<string, Post>();
  for (const post of posts) {
    if (!firsts.has(post.draft.id)) {
      firsts.set(post.draft.id, post);
    }
  }
  return [...firsts.values()];
}

/** The stored messages that have these posts' ids, whoever sent them. */
async function findStored(
  {db}: Services,
  posts: Post[],
  transaction: Transaction,
): Promise<Map<string, StoredMessage>> {
  if (posts.length === 0) {
    return new Map();
  }
  const ids = posts.map(post => post.draft.id);
  const rows = await db.Message.findAll({where: {id: ids}, transaction});
  return new Map(rows.map(row => [row.id, row]));
}

/** A repeated id claims no file, or the file would be tied to the earlier message. */
async function claimFiles(
  services: Services,
  posts: Post[],
  transaction: Transaction,
): Promise<Map<string, FileFacts>> {
  const withFiles = posts.filter(post => post.draft.attachmentId);
  const earlier = await findStored(services, withFiles, transaction);
  const claims = withFiles.flatMap(({senderId, draft: {id, attachmentId}}) =>
    attachmentId && !earlier.has(id) ? [{messageId: id, senderId, attachmentId}] : [],
  );
  return linkAttachments(services, claims, transaction);
}

/** Leaves out any whose id is taken, or whose file cannot be claimed. */
async function storeNew(
  services: Services,
  {key, firstSeq}: {key: Buffer; firstSeq: number},
  posts: Post[],
  transaction: Transaction,
): Promise<Map<Post, Message>> {
  const files = await claimFiles(services, posts, transaction);
  const createdAt = new Date(services.clock.now()).toISOString();
  const composed = new Map<Post, Message>();
  for (const post of posts) {
    const seq = firstSeq + composed.size;
    const message = composeMessage(post, {seq, createdAt}, files.get(post.draft.id));
    if (message) {
      composed.set(post, message);
    }
  }
  const newIds = await insertMessages(services, key, [...composed.values()], transaction);
  return new Map([...composed].filter(([post]) => newIds.has(post.draft.id)));
}

function refusalOf(post: Post, members: Members): Refusal {
  if (!isFromMember(post, members)) {
    return notFound('conversation');
  }
  return post.draft.attachmentId
    ? notFound('attachment')
    : new Refusal(409, 'id_in_use', 'Another message has that id');
}

/**
 * Returns what became of each post, in order. One that is refused or repeated takes nothing
 * from the others. A batch of new texts costs three statements, whatever its size.
 */
export async function storeMessages<P extends Post>(
  services: Services,
  companyId: string,
  posts: P[],
  transaction: Transaction,
): Promise<Outcome<P>[]> {
  const key = await services.keys.forCompany(companyId, transaction);
  // This takes the company's lock, so the members cannot change before the commit.
  const firstSeq = await reserveSeqs(services, companyId, posts.length, transaction);
  const members = await findMembers(services, posts, transaction);
  const allowed = firstOfEachId(posts.filter(post => isFromMember(post, members)));
  const stored = await storeNew(services, {key, firstSeq}, allowed, transaction);
  const leftOut = posts.filter(post => !stored.has(post));
  const earlier = await findStored(services, leftOut, transaction);

  return posts.map(post => {
    const message = stored.get(post);
    if (message) {
      return {
        status: 'stored',
        post,
        message,
        memberIds: members.get(message.conversationId) ?? [],
      };
    }
    const original = earlier.get(post.draft.id);
    if (original?.senderId === post.senderId) {
      return {status: 'repeated', post, message: toMessage(key, original, post.senderId)};
    }
    return {status: 'refused', post, refusal: refusalOf(post, members)};
  });
}
