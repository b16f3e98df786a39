import {selectIsInFront} from '../redux/connectionSlice';
import type {SessionCore} from '../session/sessionCore';
import type {ChatStore} from './chatStore';
import {moveReadMark} from './tables/chats';
import {flagAsRead, oweReceipts} from './tables/receipts';

/**
 * Only these messages get a read receipt. Any that were scrolled past unseen stop counting as
 * unread, but their senders are not told that they were read.
 */
export async function markRead(
  {db, store}: SessionCore,
  chats: ChatStore,
  visibleIds: string[],
): Promise<void> {
  if (!selectIsInFront(store.getState())) {
    return;
  }
  const latestSeqs = new Map<string, number>();
  await db.transaction(async transaction => {
    const read = await flagAsRead(transaction, visibleIds);
    await oweReceipts(transaction, {state: 'read', messageIds: read.map(({id}) => id)});
    for (const {conversationId, seq} of read) {
      latestSeqs.set(conversationId, Math.max(seq, latestSeqs.get(conversationId) ?? 0));
    }
    for (const [conversationId, seq] of latestSeqs) {
      await moveReadMark(transaction, conversationId, seq);
    }
  });
  await chats.showRows([...latestSeqs.keys()]);
}
