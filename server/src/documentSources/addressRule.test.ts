import {expect, it} from 'vitest';

import {mayConnect} from './addressRule';

it.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.1.1',
  '172.16.0.1',
  '192.168.1.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::a01:203',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::',
  'fd00::1',
  'fe80::1',
  'fec0::1',
])('refuses %s, which is not public', ip => {
  expect(mayConnect('https:', ip, [])).toBe(false);
});

it.each(['93.184.216.34', '2606:2800:220:1::1'])('allows HTTPS to the public address %s', ip => {
  expect(mayConnect('https:', ip, [])).toBe(true);
});

it('refuses plain HTTP to a public address', () => {
  expect(mayConnect('http:', '93.184.216.34', [])).toBe(false);
});

it.each([
  ['10.20.0.9', true],
  ['::ffff:10.20.0.9', true],
  ['10.20.1.9', false],
  ['fd00:0::7', true],
  ['fd00::8', false],
])("holds %s against the operator's list", (ip, isAllowed) => {
  expect(mayConnect('http:', ip, ['10.20.0.0/24', 'fd00::7'])).toBe(isAllowed);
});
