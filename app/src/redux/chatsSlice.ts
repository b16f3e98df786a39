import {type PayloadAction, createSelector, createSlice} from '@reduxjs/toolkit';

import type {Chat, Thread} from '../messenger/types';
import {selectEmployeeName} from './directorySlice';
import type {RootState} from './slices';

interface ChatsState {
  /** `ready` once a sync has finished, now or on an earlier run. */
  phase: 'loading' | 'failed' | 'ready';
  chats: Record<string, Chat>;
  threads: Record<string, Thread>;
}

interface ChatsRead {
  /** One of these that is not among `chats` is gone. */
  conversationIds: string[];
  chats: Chat[];
}

const initialState: ChatsState = {phase: 'loading', chats: {}, threads: {}};

/** Opening a colleague's chat and writing nothing leaves no row behind, on either phone. */
function isListed(chat: Chat): boolean {
  return chat.kind !== 'direct' || chat.lastMessage !== null || chat.draft !== '';
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    chatsCleared: () => initialState,
    chatsRead(state, {payload}: PayloadAction<ChatsRead>) {
      for (const id of payload.conversationIds) {
        delete state.chats[id];
      }
      for (const chat of payload.chats) {
        state.chats[chat.id] = chat;
      }
    },
    chatsSynced(state) {
      state.phase = 'ready';
    },
    chatsSyncFailed(state) {
      state.phase = state.phase === 'ready' ? 'ready' : 'failed';
    },
    threadRead(state, {payload}: PayloadAction<{conversationId: string; thread: Thread}>) {
      state.threads[payload.conversationId] = payload.thread;
    },
    threadClosed(state, {payload: conversationId}: PayloadAction<string>) {
      delete state.threads[conversationId];
    },
  },
  selectors: {
    selectChatsPhase: state => state.phase,
    /** Latest activity first. */
    selectChats: createSelector(
      (state: ChatsState) => state.chats,
      chats =>
        Object.values(chats)
          .filter(isListed)
          .sort((one, other) => Date.parse(other.lastMessageAt) - Date.parse(one.lastMessageAt)),
    ),
    selectChat: (state, id: string): Chat | undefined => state.chats[id],
    /** Undefined until the open chat's messages have been read from storage. */
    selectThread: (state, id: string): Thread | undefined => state.threads[id],
    /** Unread messages in the chats that are not muted. */
    selectUnreadTotal: state =>
      Object.values(state.chats).reduce(
        (sum, chat) => sum + (chat.muted ? 0 : chat.unreadCount),
        0,
      ),
  },
});

export const {chatsCleared, chatsRead, chatsSynced, chatsSyncFailed, threadRead, threadClosed} =
  chatsSlice.actions;
export const {selectChatsPhase, selectChats, selectChat, selectThread, selectUnreadTotal} =
  chatsSlice.selectors;

export function selectChatTitle(state: RootState, conversationId: string): string {
  const chat = selectChat(state, conversationId);
  return chat?.peerId ? selectEmployeeName(state, chat.peerId) : (chat?.title ?? 'Group chat');
}
