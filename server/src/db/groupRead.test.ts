import {expect, it, vi} from 'vitest';

import {groupRead} from './groupRead';

const db = {};

function lookUpAmong(...known: string[]) {
  const read = vi.fn(async (_db, ids) => known.filter(id => ids.includes(id)).map(id => ({id})));
  const find = groupRead(read);
  return {read, find: (id: string) => find(db, id)};
}

it('gives each caller its own row, or none', async () => {
  const {find} = lookUpAmong('a', 'b');

  expect(await Promise.all(['b', 'x', 'a'].map(find))).toEqual([{id: 'b'}, undefined, {id: 'a'}]);
});

it('reads once for callers that ask together', async () => {
  const {read, find} = lookUpAmong('a', 'b');

  await Promise.all(['a', 'b', 'a'].map(find));

  expect(read.mock.calls).toEqual([[db, ['a', 'b']]]);
});

it('reads afresh for a caller that asks while a read is under way', async () => {
  const {read, find} = lookUpAmong();
  let later;
  read.mockImplementationOnce(async () => {
    later = find('a');
    return [{id: 'a'}];
  });

  await find('a');

  await expect(later).resolves.toBeUndefined();
});
