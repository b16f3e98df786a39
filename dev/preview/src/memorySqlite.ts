import type {Database, SqlJsStatic} from 'sql.js';

import type {SqlConnection, SqlValue, Sqlite} from '@earshot/app/src/device/types';

function connectTo(database: Database): SqlConnection {
  let isOpen = true;

  function ifOpen(): Database {
    if (!isOpen) {
      throw new Error('The database is closed');
    }
    return database;
  }

  return {
    exec: async sql => void ifOpen().exec(sql),
    run: async (sql, values = []) => void ifOpen().run(sql, values),
    async all<Row>(sql: string, values: SqlValue[] = []) {
      const statement = ifOpen().prepare(sql, values);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async close() {
      isOpen = false;
    },
  };
}

/** Real SQLite, held in memory and unencrypted. Its rows outlive a close, but not an erase. */
export function createMemorySqlite(loadEngine: () => Promise<SqlJsStatic>): Sqlite {
  let database: Database | null = null;
  return {
    async open() {
      database ??= new (await loadEngine()).Database();
      return connectTo(database);
    },
    async erase() {
      database?.close();
      database = null;
    },
  };
}
