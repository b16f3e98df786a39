import {createScratchDatabase} from '@earshot/dev/src/postgres/databases';

import {exitWith} from '../src/setupProblem';

/** Says once what is wrong with PostgreSQL, rather than once for each test. */
export default async function checkPostgres(): Promise<void> {
  const database = await createScratchDatabase().catch(exitWith);
  await database.drop();
}
