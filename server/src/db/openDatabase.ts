import pg from 'pg';
import {ConnectionError, DatabaseError, Sequelize, type Transaction} from 'sequelize';

import {MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import {SetupProblem} from '../setupProblem';
import {migrate} from './migrate';
import {type Models, defineModels} from './models';
import {runTransaction} from './transaction';

const POOL_SIZE = 10;
const POOL_WAIT_MS = 20 * SECOND_MS;
/** Gives up on a link that has gone silent, which TCP would keep for a quarter of an hour. */
const QUERY_TIMEOUT_MS = MINUTE_MS;
const INSUFFICIENT_PRIVILEGE = '42501';

const CLIENT_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 5 * SECOND_MS,
  keepAlive: true,
  // A node that is cut off mid-transaction must not keep its locks from the other nodes.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
  // Compiling one of our queries takes far longer than running it.
  options: '-c jit=off',
};

export interface Db extends Models {
  sequelize: Sequelize;
  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
}

function connect(url: string, clientOptions: pg.ClientConfig = {}): Sequelize {
  return new Sequelize(url, {
    dialectModule: pg,
    dialectOptions: {...CLIENT_OPTIONS, ...clientOptions},
    // Times come from the clock that the server was handed, never from Sequelize.
    define: {underscored: true, timestamps: false},
    pool: {max: POOL_SIZE, acquire: POOL_WAIT_MS},
    logging: false,
  });
}

function isTurnedAway(error: unknown): error is Error {
  const cause = error instanceof DatabaseError ? error.parent : null;
  const mayNotWrite = cause instanceof pg.DatabaseError && cause.code === INSUFFICIENT_PRIVILEGE;
  return mayNotWrite || error instanceof ConnectionError;
}

/** On a connection of its own, since a migration may take as long as it needs. */
async function updateSchema(url: string): Promise<void> {
  const sequelize = connect(url);
  try {
    await migrate(sequelize);
  } catch (error) {
    throw isTurnedAway(error)
      ? new SetupProblem(`PostgreSQL did not accept DATABASE_URL: ${error.message || error.name}.`)
      : error;
  } finally {
    await sequelize.close();
  }
}

/** Brings the schema up to date, and connects. */
export async function openDatabase(url: string, onUnansweredCommit?: () => void): Promise<Db> {
  await updateSchema(url);
  const sequelize = connect(url, {query_timeout: QUERY_TIMEOUT_MS});
  return {
    sequelize,
    transaction: work => runTransaction(sequelize, work, onUnansweredCommit),
    ...defineModels(sequelize),
  };
}
