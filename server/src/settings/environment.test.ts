import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {expect, it} from 'vitest';

import {projectPath} from '@earshot/dev/src/projectPath';

import {VARIABLE_NAMES, readEnvironment} from './environment';

const enough = {
  DATABASE_URL: 'postgres://earshot:secret@db/earshot',
  PUBLIC_URL: 'https://earshot.example.com',
  MASTER_KEY: randomBytes(32).toString('base64'),
  KANNEL_URL: 'http://sms:13013/cgi-bin/sendsms?username=earshot&password=secret',
  SMS_COUNTRIES: 'GB',
  TRUSTED_PROXIES: '10.0.0.2',
  MEDIA_DIR: '/var/lib/earshot',
};

it.each(Object.keys(enough))('names %s when it is missing', name => {
  expect(() => readEnvironment({...enough, [name]: ''})).toThrow(
    new RegExp(`^${name} must .*\\.$`),
  );
});

it.each([
  ['PUBLIC_URL', 'http://earshot.example.com'],
  ['PUBLIC_URL', 'https://example.com/earshot'],
  ['MASTER_KEY', randomBytes(16).toString('base64')],
  ['MASTER_KEY', Buffer.alloc(32, 0xff).toString('base64')],
  ['MASTER_KEY', Buffer.from('abcdefghijklmnopqrstuvwxyz012345').toString('base64')],
  ['SMS_COUNTRIES', 'UK'],
  ['TRUSTED_PROXIES', 'true'],
  ['TLS_CERT_FILE', '/no/such/file'],
  ['PORT', 'eighty'],
  ['SMS_PER_SERVER_PER_DAY', '-1'],
])('refuses %s=%s', (name, value) => {
  expect(() => readEnvironment({...enough, [name]: value})).toThrow(new RegExp(`^${name} must `));
});

it('asks for the rest of the S3 settings once the endpoint is set', () => {
  expect(() => readEnvironment({...enough, S3_ENDPOINT: 'https://s3.example.com'})).toThrow(
    'S3_BUCKET must be set with S3_ENDPOINT.',
  );
});

it.each([
  ['PUBLIC_URL', ' https://Earshot.example.com/ ', 'https://earshot.example.com'],
  ['SMS_COUNTRIES', 'gb, ie,', ['GB', 'IE']],
  ['SMS_COUNTRIES', 'All', null],
])('reads %s=%s as people type it', (name, typed, value) => {
  expect(readEnvironment({...enough, [name]: typed})[name]).toEqual(value);
});

it('has every variable described in .env.example', () => {
  const example = readFileSync(projectPath('.env.example'), 'utf8');

  expect(VARIABLE_NAMES.filter(name => !example.includes(`${name}=`))).toEqual([]);
});
