import {z} from 'zod';

import {openDatabase} from './db/openDatabase';
import {rotateMasterKey} from './encryption/masterKey';
import {databaseUrlField, keyField, readVariables} from './settings/fields';
import {exitWith} from './setupProblem';

const variables = z.object({
  DATABASE_URL: databaseUrlField,
  MASTER_KEY: keyField,
  NEW_MASTER_KEY: keyField,
});

async function main(): Promise<void> {
  const env = readVariables(variables, process.env);
  const db = await openDatabase(env.DATABASE_URL);
  const count = await rotateMasterKey(db, env.MASTER_KEY, env.NEW_MASTER_KEY);
  await db.sequelize.close();
  process.stdout.write(`Company keys wrapped anew: ${count}. Set MASTER_KEY to the new key.\n`);
}

await main().catch(exitWith);
