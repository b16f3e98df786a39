import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {companyOf} from '../testing/company';
import {serverForThisFile} from '../testing/serverForThisFile';

const server = await serverForThisFile();
const {admin} = await companyOf(server, 0);

it.each([
  [[], 'The request must be a JSON object'],
  [{name: 'Yard'}, 'The field “memberIds” is missing'],
  [{name: 7, memberIds: []}, 'The field “name” must be text'],
  [{name: 'Yard', memberIds: 'all'}, 'The field “memberIds” must be a list'],
  [{name: 'Yard', memberIds: ['ana']}, 'An id is missing or not valid'],
  [{name: ' ', memberIds: []}, 'Enter a name'],
])('refuses the body %j with "%s"', async (body, message) => {
  const answer = await admin.post('/admin/channels', body);

  expect(answer).toMatchObject({status: 400, body: {error: {code: 'invalid', message}}});
});

it('names the choices that a field has', async () => {
  const {body} = await admin.patch(`/admin/employees/${randomUUID()}`, {role: 'owner'});

  expect(body.error.message).toBe('The field “role” must be one of: employee, admin');
});

it.each([
  [{lat: 91}, 'The field “lat” is too large'],
  [{accuracyM: -1}, 'The field “accuracyM” is too small'],
  [
    {expiresAt: '2027-03-01T09:30'},
    'Give a date and time with its zone, such as 2027-03-01T09:30:00Z',
  ],
])('refuses an event that has %j with "%s"', async (fault, message) => {
  const socket = await admin.connect();

  socket.send('location.update', {lat: 0, lng: 0, accuracyM: 5, ...fault});

  expect(await socket.next('error')).toMatchObject({code: 'invalid', message});
});
