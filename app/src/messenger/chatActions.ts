import {
  type Conversation,
  GROUP_TOO_LARGE,
  MAX_GROUP_MEMBERS,
  directConversationId,
} from '@earshot/protocol';

import {addMembers, changeConversation, leaveConversation, startConversation} from '../apis/chats';
import {Refused} from '../apis/failure';
import {selectChat} from '../redux/chatsSlice';
import type {SessionCore} from '../session/sessionCore';
import type {ChatStore} from './chatStore';
import {ensureOnServer} from './ensureOnServer';
import type {Sync} from './followServer';
import {addLocalChat, writeDraft} from './tables/chats';

/** Each resolves once the store shows the change. Only the first two work offline. */
export interface ChatActions {
  /** Returns the conversation's id. */
  openDirect(employeeId: string): Promise<string>;
  saveDraft(conversationId: string, text: string): Promise<void>;
  /** Returns the conversation's id. */
  createGroup(title: string, otherIds: string[]): Promise<string>;
  rename(conversationId: string, title: string): Promise<void>;
  addMembers(conversationId: string, employeeIds: string[]): Promise<void>;
  leave(conversationId: string): Promise<void>;
  setMuted(conversationId: string, muted: boolean): Promise<void>;
}

function checkGroupSize(memberIds: string[]): void {
  if (new Set(memberIds).size > MAX_GROUP_MEMBERS) {
    throw new Refused({code: 'too_many_members', message: GROUP_TOO_LARGE});
  }
}

export function createChatActions(core: SessionCore, chats: ChatStore, sync: Sync): ChatActions {
  const {employeeId, http, services, socket, store} = core;
  const unansweredRequestIds = new Map<string, string>();

  /** The first try may have made the group and lost the answer, so another repeats its id. */
  async function requestGroup(title: string, memberIds: string[]): Promise<Conversation> {
    const request = JSON.stringify([title, memberIds]);
    const requestId = unansweredRequestIds.get(request) ?? services.random.uuid();
    unansweredRequestIds.set(request, requestId);
    const group = await startConversation(http, {title, memberIds, requestId});
    unansweredRequestIds.delete(request);
    return group;
  }

  /** The change has been made, so a failed sync is no failure of it. A sync retries by itself. */
  async function showChange(): Promise<void> {
    const synced = sync();
    core.inBackground(synced);
    await Promise.allSettled([synced]);
  }

  return {
    async openDirect(peerId) {
      const id = directConversationId(employeeId, peerId);
      await chats.change(id, db =>
        addLocalChat(db, {
          id,
          kind: 'direct',
          title: null,
          memberIds: [employeeId, peerId],
          muted: false,
          createdBy: employeeId,
          lastMessageAt: new Date(socket.serverNow()).toISOString(),
        }),
      );
      return id;
    },
    async saveDraft(id, text) {
      await writeDraft(core.db, id, text);
      await chats.showRows([id]);
    },
    async createGroup(title, otherIds) {
      checkGroupSize([employeeId, ...otherIds]);
      const group = await requestGroup(title, otherIds);
      await chats.change(group.id, db => addLocalChat(db, group));
      await showChange();
      return group.id;
    },
    rename: (id, title) => changeConversation(http, id, {title}).then(showChange),
    async addMembers(id, employeeIds) {
      checkGroupSize([...(selectChat(store.getState(), id)?.memberIds ?? []), ...employeeIds]);
      await addMembers(http, id, employeeIds).then(showChange);
    },
    leave: id => leaveConversation(http, id).then(showChange),
    async setMuted(id, muted) {
      await ensureOnServer(core, id);
      await changeConversation(http, id, {muted}).then(showChange);
    },
  };
}
