import type {StaffPreview} from '@earshot/protocol';

import type {HttpClient} from '../../../testing/httpClient';

export function upload(admin: HttpClient, route: string, file: string) {
  return fetch(`${admin.url}/admin/employees/import/${route}`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/octet-stream'},
    body: file,
  });
}

export async function preview(admin: HttpClient, file: string, query = '') {
  const response = await upload(admin, `preview${query}`, file);
  return ((await response.json()) as StaffPreview).rows;
}
