import type {Instant} from '@earshot/protocol';

import type {Http} from './http';

export async function fetchLastSharedAt(http: Http, employeeId: string): Promise<Instant | null> {
  const path = `/employees/${employeeId}/last-shared`;
  const {data} = await http.get<{lastSharedAt: Instant | null}>(path);
  return data.lastSharedAt;
}
