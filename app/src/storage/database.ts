import {Mutex} from 'async-mutex';

import type {SqlConnection, SqlQueries, SqlValue, Sqlite} from '../device/types';
import {MIGRATIONS} from './migrations';

/** The phone's database. It has one connection, so queries and transactions take turns. */
export class Database implements SqlQueries {
  private readonly turns = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  run(sql: string, values?: SqlValue[]): Promise<void> {
    return this.turns.runExclusive(() => this.connection.run(sql, values));
  }

  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]> {
    return this.turns.runExclusive(() => this.connection.all<Row>(sql, values));
  }

  /** `work` must query through its argument: the database itself waits until it is done. */
  transaction<T>(work: (transaction: SqlConnection) => Promise<T>): Promise<T> {
    return this.turns.runExclusive(async () => {
      await this.connection.exec('BEGIN');
      try {
        const result = await work(this.connection);
        await this.connection.exec('COMMIT');
        return result;
      } catch (error) {
        await this.connection.exec('ROLLBACK');
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.turns.runExclusive(() => this.connection.close());
  }
}

export async function openDatabase(sqlite: Sqlite, keyHex: string): Promise<Database> {
  const database = new Database(await sqlite.open(keyHex));
  await database.transaction(async transaction => {
    const [stored] = await transaction.all<{user_version: number}>('PRAGMA user_version');
    for (const migration of MIGRATIONS.slice(stored?.user_version)) {
      await transaction.exec(migration);
    }
    await transaction.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  return database;
}
