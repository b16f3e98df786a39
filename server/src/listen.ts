import {once} from 'node:events';
import type {AddressInfo, Server} from 'node:net';

import {SetupProblem} from './setupProblem';

/** Room for a whole site reconnecting at once. */
const BACKLOG = 4096;

/** Returns the port, which the system picks if 0 is given. `setting` is named in the error. */
export async function listen(
  server: Server,
  host: string,
  port: number,
  setting = 'PORT',
): Promise<number> {
  try {
    await once(server.listen({host, port, backlog: BACKLOG}), 'listening');
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw new SetupProblem(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that is using it, or set ${setting} to another.`
        : `Cannot listen on ${host}:${port} (${code}). Choose another address or port.`,
    );
  }
  return (server.address() as AddressInfo).port;
}
