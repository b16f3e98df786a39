import {randomBytes} from 'node:crypto';
import {expect, it} from 'vitest';

import {KEY_BYTES, seal, unseal} from './cipher';

const key = randomBytes(KEY_BYTES);

it('opens what it sealed', () => {
  const sealed = seal(key, 'message:1', 'Berth 2 is clear');

  expect(unseal(key, 'message:1', sealed).toString()).toBe('Berth 2 is clear');
});

it('seals the same text differently each time', () => {
  expect(seal(key, 'message:1', 'Yes')).not.toEqual(seal(key, 'message:1', 'Yes'));
});

it('does not open with another key', () => {
  const sealed = seal(key, 'message:1', 'Yes');

  expect(() => unseal(randomBytes(KEY_BYTES), 'message:1', sealed)).toThrow(/authenticate/);
});

it('does not open a value that was copied to another place', () => {
  const sealed = seal(key, 'message:1', 'Yes');

  expect(() => unseal(key, 'message:2', sealed)).toThrow(/authenticate/);
});
