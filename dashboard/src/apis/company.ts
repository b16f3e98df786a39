import {queryOptions} from '@tanstack/react-query';

import type {AuditPage, CompanyChange, Overview} from '@earshot/protocol';

import {http} from './http';

export const overviewQuery = queryOptions({
  queryKey: ['overview'],
  queryFn: async () => (await http.get<Overview>('/admin/overview')).data,
});

export async function changeCompany(change: CompanyChange): Promise<void> {
  await http.patch('/admin/company', change);
}

export async function fetchAuditPage(before?: string): Promise<AuditPage> {
  return (await http.get<AuditPage>('/admin/audit', {params: {before}})).data;
}
