import type {DirectoryChanges} from '@earshot/protocol';

import type {SqlQueries} from '../device/types';

type Table = 'employees' | 'business_groups';

async function readAll<Entry>(db: SqlQueries, table: Table): Promise<Entry[]> {
  const rows = await db.all<{json: string}>(`SELECT json FROM ${table}`);
  return rows.map(row => JSON.parse(row.json));
}

function keepNewer(db: SqlQueries, table: Table, entries: object[]): Promise<void> {
  return db.run(
    `INSERT INTO ${table} (id, seq, json)
     SELECT value ->> 'id', value ->> 'seq', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET seq = excluded.seq, json = excluded.json
       WHERE excluded.seq >= seq`,
    [JSON.stringify(entries)],
  );
}

export async function readDirectory(db: SqlQueries): Promise<DirectoryChanges> {
  return {employees: await readAll(db, 'employees'), groups: await readAll(db, 'business_groups')};
}

export async function writeDirectory(db: SqlQueries, changes: DirectoryChanges): Promise<void> {
  await keepNewer(db, 'employees', changes.employees);
  await keepNewer(db, 'business_groups', changes.groups);
}

export async function clearDirectory(db: SqlQueries): Promise<void> {
  await db.run('DELETE FROM employees');
  await db.run('DELETE FROM business_groups');
}
