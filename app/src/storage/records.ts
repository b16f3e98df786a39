import type {SqlQueries} from '../device/types';

/** A record is a small value that is read and written whole, such as the sync cursor. */
export async function readRecord<T>(db: SqlQueries, name: string): Promise<T | null> {
  const [row] = await db.all<{json: string}>('SELECT json FROM records WHERE name = ?', [name]);
  return row ? JSON.parse(row.json) : null;
}

export async function writeRecord<T>(db: SqlQueries, name: string, value: T): Promise<void> {
  await db.run('REPLACE INTO records (name, json) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
