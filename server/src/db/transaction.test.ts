import type {Transaction} from 'sequelize';
import {expect, it, vi} from 'vitest';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {afterCommit} from './transaction';

const server = await serverForThisFile();
const {db} = server.services;
await db.sequelize.query('CREATE TABLE pallets (id integer UNIQUE DEFERRABLE INITIALLY DEFERRED)');

async function spoilTheCommit(transaction: Transaction) {
  // Sequelize warns of it on the console.
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await db.sequelize.query('INSERT INTO pallets VALUES (0), (0)', {transaction});
}

it('announces once others can see the change', async () => {
  let seenByOthers;

  await db.transaction(async transaction => {
    afterCommit(transaction, () => {
      seenByOthers = db.sequelize.query('SELECT id FROM pallets', {plain: true});
    });
    await seenByOthers;
    await db.sequelize.query('INSERT INTO pallets VALUES (7)', {transaction});
  });

  expect(await seenByOthers).toEqual({id: 7});
});

it.each([
  ['the work', () => Promise.reject(new Error('No'))],
  ['the commit', spoilTheCommit],
])('announces nothing when %s fails', async (_, fail) => {
  const announce = vi.fn();

  const outcome = db.transaction(transaction => {
    afterCommit(transaction, announce);
    return fail(transaction);
  });

  await expect(outcome).rejects.toThrow();
  expect(announce).not.toHaveBeenCalled();
});

it.each([
  ['has phones sync when a commit fails, since it may have gone through', spoilTheCommit, 1],
  ['leaves phones alone when the work is rolled back', () => Promise.reject(new Error('No')), 0],
])('%s', async (_, fail, syncs) => {
  const socket = await (await companyOf(server, 0)).admin.connect();

  await expect(db.transaction(fail)).rejects.toThrow();

  expect(await socket.all('sync.needed')).toHaveLength(syncs);
});

it('refuses a transaction whose commit it would never hear of', async () => {
  const outcome = db.sequelize.transaction(async transaction => afterCommit(transaction, vi.fn()));

  await expect(outcome).rejects.toThrow('afterCommit needs a transaction from db.transaction');
});
