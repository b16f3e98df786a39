import type {SyncPage} from '@earshot/protocol';

import {fetchSyncPage} from '../apis/chats';
import {chatsSyncFailed, chatsSynced} from '../redux/chatsSlice';
import type {SessionCore} from '../session/sessionCore';
import {CatchUp} from '../storage/catchUp';
import type {ChatStore} from './chatStore';
import type {Changes} from './mergeChanges';
import {forgetSyncedChats, readChatIds} from './tables/chats';

export type Sync = () => Promise<void>;

/** Keeps the phone's chats equal to the server's, by sync pages and by live events. */
export async function followServer(core: SessionCore, chats: ChatStore): Promise<Sync> {
  const {db, http, socket, store, inBackground} = core;

  const catchUp = new CatchUp<SyncPage>(core, {
    name: 'chats',
    fetch: cursor => fetchSyncPage(http, cursor),
    async store(page, saveCursor) {
      const {added} = await chats.merge(page, saveCursor);
      await chats.announceArrivals(added);
    },
    async clear(saveCursor) {
      const conversationIds = await readChatIds(db);
      await db.transaction(async transaction => {
        await forgetSyncedChats(transaction);
        await saveCursor(transaction);
      });
      await chats.show(conversationIds);
    },
    onCaughtUp: () => store.dispatch(chatsSynced()),
    onFailed: () => store.dispatch(chatsSyncFailed()),
  });

  async function mergeLive(changes: Changes): Promise<void> {
    const {added, needsSync} = await chats.merge(changes);
    await chats.announceArrivals(added);
    if (needsSync) {
      await catchUp.run();
    }
  }

  for (const type of ['message.ack', 'message.new', 'message.deleted'] as const) {
    socket.on(type, message => inBackground(mergeLive({messages: [message]})));
  }
  socket.on('receipt.update', ({ticks}) => inBackground(mergeLive({ticks})));
  socket.on('conversation.read', readMark => inBackground(mergeLive({readMark})));
  socket.on('sync.needed', () => inBackground(catchUp.run()));

  await catchUp.start();
  return () => catchUp.run();
}
