import type {
  Conversation,
  ConversationChanges,
  HistoryPage,
  NewConversationRequest,
  Receipt,
  SyncPage,
} from '@earshot/protocol';

import type {Http} from './http';

export async function fetchSyncPage(http: Http, cursor?: string): Promise<SyncPage> {
  return (await http.get<SyncPage>('/sync', {params: {cursor}})).data;
}

export async function fetchHistory(http: Http, id: string, before: string): Promise<HistoryPage> {
  return (await http.get<HistoryPage>(`/conversations/${id}/messages`, {params: {before}})).data;
}

export async function fetchReceipts(http: Http, messageId: string): Promise<Receipt[]> {
  return (await http.get<{receipts: Receipt[]}>(`/messages/${messageId}/receipts`)).data.receipts;
}

export async function startConversation(
  http: Http,
  request: NewConversationRequest,
): Promise<Conversation> {
  const {data} = await http.post<{conversation: Conversation}>('/conversations', request);
  return data.conversation;
}

export async function changeConversation(
  http: Http,
  id: string,
  changes: ConversationChanges,
): Promise<void> {
  await http.patch(`/conversations/${id}`, changes);
}

export async function addMembers(http: Http, id: string, memberIds: string[]): Promise<void> {
  await http.post(`/conversations/${id}/members`, {memberIds});
}

export async function leaveConversation(http: Http, id: string): Promise<void> {
  await http.post(`/conversations/${id}/leave`);
}
