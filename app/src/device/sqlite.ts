import {Directory, Paths} from 'expo-file-system';
import {openDatabaseAsync} from 'expo-sqlite';

import type {Sqlite} from './types';

const OPTIONS = {
  useNewConnection: true,
  // Left on, closing also finalises the statements of a full-text index, which SQLite then frees again.
  finalizeUnusedStatementsBeforeClosing: false,
};

/** A folder of its own, so that erasing takes SQLite's journal files too. */
const folder = (): Directory => new Directory(Paths.document, 'database');

export const sqlite: Sqlite = {
  async open(keyHex) {
    const db = await openDatabaseAsync('earshot.db', OPTIONS, folder().uri);
    try {
      // SQLCipher takes x'…' as the raw key, and so skips its slow derivation from a passphrase.
      await db.execAsync(`PRAGMA key = "x'${keyHex}'"; PRAGMA journal_mode = WAL;`);
    } catch (error) {
      await db.closeAsync();
      throw error;
    }
    return {
      exec: sql => db.execAsync(sql),
      async run(sql, values = []) {
        await db.runAsync(sql, values);
      },
      all: (sql, values = []) => db.getAllAsync(sql, values),
      close: () => db.closeAsync(),
    };
  },

  async erase() {
    if (folder().exists) {
      folder().delete();
    }
  },
};
