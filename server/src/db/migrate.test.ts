import {QueryTypes, Sequelize} from 'sequelize';
import {expect, it, onTestFinished} from 'vitest';

import {createScratchDatabase} from '@earshot/dev/src/postgres/databases';

import {migrate} from './migrate';
import {MIGRATIONS} from './migrations';
import {openDatabase} from './openDatabase';

async function emptyDatabase() {
  const database = await createScratchDatabase();
  const sequelize = new Sequelize(database.url, {logging: false});
  onTestFinished(async () => {
    await sequelize.close();
    await database.drop();
  });
  const names = async (sql: string) =>
    (await sequelize.query<{name: string}>(sql, {type: QueryTypes.SELECT})).map(row => row.name);
  return {url: database.url, sequelize, names};
}

it('applies each migration once when nodes start together', async () => {
  const {sequelize, names} = await emptyDatabase();

  await Promise.all([migrate(sequelize), migrate(sequelize), migrate(sequelize)]);

  expect(await names('SELECT name FROM migrations ORDER BY 1')).toEqual(Object.keys(MIGRATIONS));
});

it('applies none when a later one fails', async () => {
  const {sequelize, names} = await emptyDatabase();
  await sequelize.query('CREATE TABLE channels ()');

  await expect(migrate(sequelize)).rejects.toThrow('"channels" already exists');

  const tables = await names("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");
  expect(tables).toEqual(['channels']);
});

it('makes every column that a model names', async () => {
  const {url, names} = await emptyDatabase();

  const {sequelize} = await openDatabase(url);

  const made = await names(
    "SELECT concat(table_name, '.', column_name) AS name FROM information_schema.columns",
  );
  const named = Object.values(sequelize.models).flatMap(model =>
    Object.values(model.getAttributes()).map(({field}) => `${model.tableName}.${field}`),
  );
  expect(named.filter(column => !made.includes(column))).toEqual([]);
});
