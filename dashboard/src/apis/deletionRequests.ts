import {queryOptions} from '@tanstack/react-query';

import type {DeletionRequest} from '@earshot/protocol';

import {http} from './http';

export const deletionRequestsQuery = queryOptions({
  queryKey: ['deletionRequests'],
  queryFn: async () =>
    (await http.get<{requests: DeletionRequest[]}>('/admin/deletion-requests')).data.requests,
});

export async function eraseEmployee(requestId: string): Promise<void> {
  await http.post(`/admin/deletion-requests/${requestId}/erase`);
}
