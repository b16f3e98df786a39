import {startConversation} from '../apis/chats';
import {Refused, failureOf} from '../apis/failure';
import {selectChat} from '../redux/chatsSlice';
import type {SessionCore} from '../session/sessionCore';
import {readJoinedSeqs} from './tables/chats';

/** The server has not heard of a direct chat that was started on this phone. */
export async function ensureOnServer(
  {db, http, store}: SessionCore,
  conversationId: string,
): Promise<void> {
  const peerId = selectChat(store.getState(), conversationId)?.peerId;
  if (!peerId || (await readJoinedSeqs(db, [conversationId])).size > 0) {
    return;
  }
  try {
    await startConversation(http, {memberIds: [peerId]});
  } catch (error) {
    const failure = failureOf(error);
    throw failure.code === 'not_found' ? new Refused(failure) : error;
  }
}
