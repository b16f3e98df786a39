import {expect, it} from 'vitest';

import {GroupCommit} from './groupCommit';

it('writes together whatever arrives while a batch is being written', async () => {
  const batches: string[][] = [];
  const later: Promise<void>[] = [];
  const commits: GroupCommit<string> = new GroupCommit(async (key, items) => {
    if (batches.push(items) === 1) {
      later.push(commits.add(key, ['b']), commits.add(key, ['c']));
    }
  });

  await commits.add('company', ['a']);
  await Promise.all(later);

  expect(batches).toEqual([['a'], ['b', 'c']]);
});

it('goes on to the next batch after one fails', async () => {
  let next: Promise<void> | undefined;
  const commits: GroupCommit<string> = new GroupCommit(async (key, [item]) => {
    if (item === 'bad') {
      next = commits.add(key, ['good']);
      throw new Error('The database is down');
    }
  });

  await expect(commits.add('company', ['bad'])).rejects.toThrow('The database is down');

  await expect(next).resolves.toBeUndefined();
});
