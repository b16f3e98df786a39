import {QueryTypes, type Sequelize, type Transaction} from 'sequelize';
import {Umzug, type UmzugStorage} from 'umzug';

import {MIGRATIONS} from './migrations';

const MIGRATION_LOCK = 20_270_001;

/** Umzug's own storage cannot join a transaction, and the record must commit with the change. */
function historyIn(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      await sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)', {
        transaction,
      });
      const rows = await sequelize.query<{name: string}>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      return rows.map(row => row.name);
    },
    async logMigration({name}) {
      await sequelize.query('INSERT INTO migrations VALUES ($1)', {bind: [name], transaction});
    },
    async unlogMigration({name}) {
      await sequelize.query('DELETE FROM migrations WHERE name = $1', {bind: [name], transaction});
    },
  };
}

/** Applies all pending migrations or none. Nodes that start together take turns. */
export async function migrate(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async transaction => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`, {transaction});
    const migrations = Object.entries(MIGRATIONS).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql, {transaction}),
    }));
    const storage = historyIn(sequelize, transaction);
    await new Umzug({migrations, storage, logger: undefined}).up();
  });
}
