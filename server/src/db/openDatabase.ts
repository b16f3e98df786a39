import pg from 'pg';
import {ConnectionError, Sequelize, type Transaction} from 'sequelize';

import {SECOND_MS} from '@earshot/protocol';

import {SetupProblem} from '../setupProblem';
import {migrate} from './migrate';
import {type Models, defineModels} from './models';
import {runTransaction} from './transaction';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const POOL_WAIT_MS = 20 * SECOND_MS;

export interface Db extends Models {
  sequelize: Sequelize;
  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string): Promise<Db> {
  const sequelize = new Sequelize(url, {
    dialectModule: pg,
    dialectOptions: {connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true},
    // Times come from the clock that the server was handed, never from Sequelize.
    define: {underscored: true, timestamps: false},
    pool: {max: POOL_SIZE, acquire: POOL_WAIT_MS},
    logging: false,
  });
  try {
    await migrate(sequelize);
  } catch (error) {
    await sequelize.close();
    throw error instanceof ConnectionError
      ? new SetupProblem(`PostgreSQL did not accept DATABASE_URL: ${error.message || error.name}.`)
      : error;
  }
  return {
    sequelize,
    transaction: work => runTransaction(sequelize, work),
    ...defineModels(sequelize),
  };
}
