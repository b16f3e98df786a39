import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

/** Where Debian and Homebrew put PostgreSQL's Unix socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The local PostgreSQL as `psql` would reach it: its socket, as the current user. */
function localPostgresUrl(): URL {
  const {PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGPASSWORD = ''} = process.env;
  const socketFolder = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const url = new URL(`postgres://localhost:${PGPORT}`);
  url.username = encodeURIComponent(PGUSER);
  url.password = encodeURIComponent(PGPASSWORD);
  url.searchParams.set('host', PGHOST ?? socketFolder ?? 'localhost');
  return url;
}

/** The address of a database on the PostgreSQL of `DATABASE_URL`, or else on the local one. */
export function urlOfDatabase(name: string): string {
  const url = process.env.DATABASE_URL ? new URL(process.env.DATABASE_URL) : localPostgresUrl();
  url.pathname = name;
  return url.href;
}
