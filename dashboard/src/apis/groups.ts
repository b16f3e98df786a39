import {queryOptions} from '@tanstack/react-query';

import type {BusinessGroup, GroupRequest} from '@earshot/protocol';

import {http} from './http';

export const groupsQuery = queryOptions({
  queryKey: ['groups'],
  queryFn: async () => (await http.get<{groups: BusinessGroup[]}>('/admin/groups')).data.groups,
});

export async function saveGroup(group: GroupRequest, id?: string): Promise<void> {
  await (id ? http.patch(`/admin/groups/${id}`, group) : http.post('/admin/groups', group));
}

export async function deleteGroup(id: string): Promise<void> {
  await http.delete(`/admin/groups/${id}`);
}
