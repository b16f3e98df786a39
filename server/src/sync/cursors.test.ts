import fc from 'fast-check';
import {expect, it} from 'vitest';

import {UNKNOWN_CURSOR} from '@earshot/protocol';

import {readDirectoryCursor, readSyncCursor, writeCursor} from './cursors';

fc.configureGlobal({seed: 8});

const head = {epoch: '16384', seq: 179_937_000_000_000};
const places = fc.integer({min: 0, max: head.seq});
const maybe = <T>(values: fc.Arbitrary<T>) => fc.option(values, {nil: undefined});
const unknownCursor = expect.objectContaining({status: 400, code: UNKNOWN_CURSOR});

it('reads back any sync cursor that it wrote', () => {
  fc.assert(
    fc.property(places, maybe(places), (seq, beforeSeq) => {
      expect(readSyncCursor(writeCursor(head, seq, beforeSeq), head)).toEqual({seq, beforeSeq});
    }),
  );
});

it('reads back any directory cursor that it wrote', () => {
  fc.assert(
    fc.property(places, maybe(fc.uuid()), (seq, employeeId) => {
      const cursor = writeCursor(head, seq, employeeId);

      expect(readDirectoryCursor(cursor, head)).toEqual({seq, employeeId});
    }),
  );
});

const fromTheFuture = fc.integer({min: 1}).map(ahead => writeCursor(head, head.seq + ahead));

const fromAnotherDatabase = fc
  .tuple(fc.integer({min: 16_385}), places)
  .map(([epoch, seq]) => writeCursor({...head, epoch: String(epoch)}, seq));

const damaged = fc
  .tuple(
    places,
    fc.nat(30),
    fc.string({unit: 'binary-ascii'}).filter(text => /[^\d.]/.test(text)),
  )
  .map(([seq, at, stray]) => [...writeCursor(head, seq)].toSpliced(at, 0, stray).join(''));

it.each([
  ['is ahead of the server', fromTheFuture],
  ['another database gave', fromAnotherDatabase],
  ['has stray characters in it', damaged],
])('refuses any cursor that %s', (_, cursors) => {
  fc.assert(
    fc.property(cursors, fc.constantFrom(readSyncCursor, readDirectoryCursor), (cursor, read) => {
      expect(() => read(cursor, head)).toThrow(unknownCursor);
    }),
  );
});
