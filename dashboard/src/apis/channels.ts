import {queryOptions} from '@tanstack/react-query';

import type {NewChannel, PttChannel} from '@earshot/protocol';

import {http} from './http';

export const channelsQuery = queryOptions({
  queryKey: ['channels'],
  queryFn: async () => (await http.get<{channels: PttChannel[]}>('/admin/channels')).data.channels,
});

export async function saveChannel(channel: NewChannel, id?: string): Promise<void> {
  await (id ? http.patch(`/admin/channels/${id}`, channel) : http.post('/admin/channels', channel));
}

export async function deleteChannel(id: string): Promise<void> {
  await http.delete(`/admin/channels/${id}`);
}
