import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';

import {
  CODE_LIFETIME_MS,
  CODE_LOCK_MS,
  CODE_RESEND_WAIT_MS,
  MAX_ATTACHMENT_BYTES,
  SECOND_MS,
  SIGNED_URL_LIFETIME_MS,
} from '@earshot/protocol';
import {Visitor} from '@earshot/server/testing/accounts';
import {unusedPhoneNumber} from '@earshot/server/testing/company';
import {HttpClient} from '@earshot/server/testing/httpClient';
import {TestSocket} from '@earshot/server/testing/testSocket';

import {fakeBackend, realServer} from './testing/backends';

describe.each([
  ['the real server', await realServer()],
  ['the fake backend', await fakeBackend()],
])('%s', (_name, backend) => {
  const {clock, company} = backend;
  afterAll(() => backend.stop());

  async function invited() {
    const {phoneE164} = await backend.invite('Ida Novak', unusedPhoneNumber());
    return new Visitor(backend, company, phoneE164);
  }

  async function signedIn() {
    const {token, employee} = (await (await invited()).signIn()).body;
    return {
      employee,
      http: new HttpClient(backend.url, token),
      connect: () => TestSocket.signIn(backend, token),
    };
  }

  async function chatOfTwo() {
    const [ana, ben] = [await signedIn(), await signedIn()];
    const conversationId = await backend.openChat(ana.http, ben.employee.id);
    const text = {id: randomUUID(), conversationId, kind: 'text', body: 'On my way'} as const;
    return {text, senderId: ana.employee.id, ana: await ana.connect(), ben: await ben.connect()};
  }

  async function uploadedFileUrl(content: string): Promise<string> {
    const {http} = await signedIn();
    const file = {mime: 'text/plain', size: content.length, fileName: 'note.txt'};
    const {id, uploadUrl} = (await http.post('/attachments', file)).body;
    await fetch(uploadUrl, {method: 'PUT', body: content});
    return (await http.get(`/attachments/${id}/url`)).body.url;
  }

  it('refuses an unknown company ID', async () => {
    const answer = await new Visitor(backend, {code: 'NOSUCH99'}, unusedPhoneNumber()).askForCode();

    expect(answer).toMatchObject({
      status: 404,
      body: {error: {code: 'unknown_company', message: 'Unknown company ID'}},
    });
  });

  it('acceptance check 2: refuses an uninvited number, and sends no SMS', async () => {
    const uninvited = new Visitor(backend, company, unusedPhoneNumber());

    const answer = await uninvited.askForCode();

    expect(answer).toMatchObject({
      status: 403,
      body: {error: {code: 'not_invited', message: 'This number is not invited by this company'}},
    });
    expect(uninvited.texts).toEqual([]);
  });

  it('acceptance check 1: makes an invited employee active when they enter their code', async () => {
    const {http, employee} = await signedIn();

    const {body} = await http.get('/me');

    expect(body).toEqual({
      employee: {...employee, status: 'active'},
      company,
      pendingPhoneE164: null,
      deletionRequestedAt: null,
    });
  });

  it('takes a code only once', async () => {
    const ida = await invited();
    const code = await ida.receiveCode();
    await ida.enter(code);

    expect((await ida.enter(code)).status).toBe(400);
  });

  it('lets a code expire after ten minutes', async () => {
    const ida = await invited();
    const code = await ida.receiveCode();

    clock.advance(CODE_LIFETIME_MS);

    expect((await ida.enter(code)).body.error.code).toBe('code_expired');
  });

  it('still takes a slow first code after a resend', async () => {
    const ida = await invited();
    const firstCode = await ida.receiveCode();
    clock.advance(CODE_RESEND_WAIT_MS);

    await ida.askForCode();

    expect((await ida.enter(firstCode)).status).toBe(200);
  });

  it('goes on counting wrong codes after a resend', async () => {
    const ida = await invited();
    await ida.askForCode();
    await ida.guessWrong(3);
    clock.advance(CODE_RESEND_WAIT_MS);

    await ida.askForCode();

    expect((await ida.guessWrong()).body.error).toEqual({
      code: 'wrong_code',
      message: 'That code is not right. 1 try left.',
      triesLeft: 1,
    });
  });

  it('refuses even the right code after five wrong ones', async () => {
    const ida = await invited();
    const code = await ida.receiveCode();

    const fifth = await ida.guessWrong(5);

    expect([fifth.status, (await ida.enter(code)).status]).toEqual([429, 429]);
  });

  it('ends a lock after fifteen minutes', async () => {
    const ida = await invited();
    await ida.getLockedOut();

    clock.advance(CODE_LOCK_MS);

    expect((await ida.signIn()).status).toBe(200);
  });

  it('acceptance check 12: answers a deactivated employee with 401', async () => {
    const {http, employee} = await signedIn();

    await backend.deactivate(employee);

    expect(await http.get('/me')).toMatchObject({
      status: 401,
      body: {error: {code: 'deactivated'}},
    });
  });

  it('sends a deactivated employee no code', async () => {
    const {employee} = await signedIn();

    await backend.deactivate(employee);

    expect((await new Visitor(backend, company, employee.phoneE164).askForCode()).status).toBe(403);
  });

  it('closes a socket whose token it does not know', async () => {
    const socket = await TestSocket.open(backend);

    socket.send('session.hello', {token: 'unknown'});

    expect(await socket.closed).toEqual({code: 4401, reason: 'expired'});
  });

  it('acknowledges a text and passes it on', async () => {
    const {text, senderId, ana, ben} = await chatOfTwo();

    ana.send('message.send', text);

    expect(await ana.next('message.ack')).toMatchObject({id: text.id});
    expect(await ben.next('message.new')).toMatchObject({...text, senderId});
  });

  it('passes on a repeated client id only once', async () => {
    const {text, ana, ben} = await chatOfTwo();
    ana.send('message.send', text);
    await ana.next('message.ack');

    ana.send('message.send', text);
    await ana.next('message.ack');

    expect(await ben.all('message.new')).toHaveLength(1);
  });

  it('serves an uploaded file', async () => {
    const url = await uploadedFileUrl('Gate code changed');

    expect(await (await fetch(url)).text()).toBe('Gate code changed');
  });

  it('lets a file’s URL expire after five minutes', async () => {
    const url = await uploadedFileUrl('Gate code changed');

    clock.advance(SIGNED_URL_LIFETIME_MS + SECOND_MS);

    expect((await fetch(url)).status).toBe(403);
  });

  it('refuses a file over 100 MB', async () => {
    const {http} = await signedIn();
    const file = {mime: 'video/mp4', size: MAX_ATTACHMENT_BYTES + 1, fileName: 'site.mp4'};

    expect((await http.post('/attachments', file)).status).toBe(413);
  });
});
