import {queryOptions} from '@tanstack/react-query';

import type {AdminDocumentSources, SourceSettings} from '@earshot/protocol';

import {http} from './http';

const PATH = '/admin/document-sources';

export const documentSourcesQuery = queryOptions({
  queryKey: ['documentSources'],
  queryFn: async () => (await http.get<AdminDocumentSources>(PATH)).data,
});

export async function saveSource(settings: SourceSettings, id?: string): Promise<void> {
  await (id ? http.put(`${PATH}/${id}`, settings) : http.post(PATH, settings));
}

export async function deleteSource(id: string): Promise<void> {
  await http.delete(`${PATH}/${id}`);
}
