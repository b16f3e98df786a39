import {randomUUID} from 'node:crypto';
import pg from 'pg';

import {SetupProblem} from '@earshot/server/src/setupProblem';

import {urlOfDatabase} from './address';

const CREATE_ROLE = '`sudo -u postgres createuser --createdb "$USER"`';

/** By PostgreSQL's error code. */
const ADVICE: Record<string, string> = {
  '28P01': 'PostgreSQL refused the password. Correct it in DATABASE_URL.',
  '28000': `PostgreSQL does not let this user in. Run ${CREATE_ROLE}, or set DATABASE_URL.`,
  '42501': 'This PostgreSQL user may not create databases. Run ALTER ROLE <user> CREATEDB.',
};

function adviceFor({code = '', message}: NodeJS.ErrnoException): string {
  return (
    ADVICE[code] ??
    `PostgreSQL could not be reached (${message || code}). Start it, or set DATABASE_URL to its address, user and password.`
  );
}

async function administer(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: urlOfDatabase('postgres'),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new SetupProblem(adviceFor(error as Error));
  } finally {
    await client?.end();
  }
}

async function createDatabase(name: string): Promise<void> {
  await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING UTF8 TEMPLATE template0`);
}

/** The database that `DATABASE_URL` names, or else earshot_dev. It is created if it is missing. */
export async function devDatabaseUrl(): Promise<string> {
  const named = URL.parse(process.env.DATABASE_URL ?? '')?.pathname.slice(1);
  const name = named ? decodeURIComponent(named) : 'earshot_dev';
  const found = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.rowCount === 0) {
    await createDatabase(name);
  }
  return urlOfDatabase(name);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database for one test file or one benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `earshot_scratch_${randomUUID().slice(0, 8)}`;
  await createDatabase(name);
  return {
    name,
    url: urlOfDatabase(name),
    async drop() {
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
