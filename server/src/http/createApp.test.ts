import {expect, it} from 'vitest';

import {MAX_REQUEST_BYTES} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {HttpClient} from '../../testing/httpClient';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {DEFAULT_RATES} from '../settings/settings';
import {SESSION_COOKIE} from './access';

const server = await serverForThisFile({
  settings: {rates: {...DEFAULT_RATES, requestsPerMinute: 3}},
});
const stranger = new HttpClient(server.url);

it('is healthy once it can serve', async () => {
  expect(await stranger.get('/health')).toMatchObject({status: 200});
});

it('asks a stranger to sign in', async () => {
  expect(await stranger.get('/me')).toMatchObject({
    status: 401,
    body: {error: {code: 'signed_out', message: 'Sign in to continue'}},
  });
});

it('keeps an employee out of the admin routes', async () => {
  const {people} = await companyOf(server, 1);

  expect(await people[0].get('/admin/employees')).toMatchObject({status: 403});
});

it.each([
  ['its own site', server.url, 200],
  ['another site', 'https://elsewhere.example', 403],
])('answers the cookie of a request from %s (%s) with %i', async (_, origin, status) => {
  const {admin} = await companyOf(server, 0);

  const response = await fetch(`${server.url}/me`, {
    headers: {Cookie: `${SESSION_COOKIE}=${admin.token}`, Origin: origin},
  });

  expect(response.status).toBe(status);
});

it('refuses a body that is not JSON', async () => {
  const {admin} = await companyOf(server, 0);

  const response = await fetch(`${server.url}/conversations`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/json'},
    body: '{"memberIds":',
  });

  expect(await response.json()).toEqual({
    error: {code: 'malformed', message: 'The request could not be read'},
  });
});

it('refuses a body past the limit', async () => {
  const {admin} = await companyOf(server, 0);

  const answer = await admin.post('/conversations', {title: 'x'.repeat(MAX_REQUEST_BYTES)});

  expect(answer).toMatchObject({status: 413, body: {error: {code: 'too_large'}}});
});

it("refuses requests past an employee's rate", async () => {
  const {admin} = await companyOf(server, 0);
  await Promise.all([admin.get('/me'), admin.get('/me'), admin.get('/me')]);

  expect(await admin.get('/me')).toMatchObject({status: 429, body: {error: {code: 'slow_down'}}});
});
