import {once} from 'node:events';
import https from 'node:https';
import {afterAll, describe, expect, it} from 'vitest';
import {WebSocket} from 'ws';

import {DEMO_COMPANY_CODE, DEMO_SIGN_IN_CODE, demoPhoneNumber} from '@earshot/dev/src/demo/logins';
import {createCertificate} from '@earshot/dev/src/network/certificate';
import {preview} from '@earshot/server/src/staffImport/testing/upload';
import {workbookOf} from '@earshot/server/src/staffImport/testing/workbook';
import {Visitor} from '@earshot/server/testing/accounts';
import {unusedPhoneNumber} from '@earshot/server/testing/company';

import {installationForThisTest, startInstallation} from './support/installation';
import {foundCompany, signUp} from './support/people';

const installation = await startInstallation();
afterAll(installation.remove);
const node = await installation.startNode();
const {admin, ana, invite} = await foundCompany(installation, node);

it('serves the built dashboard with its script', async () => {
  const page = await (await fetch(`${node.url}/dashboard/employees`)).text();

  const script = await fetch(node.url + page.match(/src="(\/dashboard\/assets\/[^"]+)"/)[1]);

  expect(script.headers.get('Content-Type')).toContain('javascript');
});

it.each(['/dashboard/', '/join/NORTH234', '/me'])('sends security headers with %s', async path => {
  const {headers} = await fetch(node.url + path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    'strict-transport-security': expect.stringContaining('max-age='),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

it("keeps the dashboard's cookie from scripts, other sites and plain HTTP", async () => {
  const {headers} = await signUp(installation, node);

  expect(headers.get('Set-Cookie')).toMatch(/; HttpOnly; Secure; SameSite=Strict$/);
});

it('reads a workbook, which takes a second built file', async () => {
  const workbook = workbookOf({
    Staff: [
      ['Name', 'Mobile'],
      ['Ida Novak', '07400 123456'],
    ],
  });

  const rows = await preview(admin, workbook, '?fileName=staff.xlsx');

  expect(rows).toMatchObject([{fullName: 'Ida Novak', phoneE164: '+447400123456'}]);
});

it('refuses the fixed code of development', async () => {
  const ida = await invite('Ida Novak');
  await ida.askForCode();

  expect((await ida.enter(DEMO_SIGN_IN_CODE)).body.error.code).toBe('wrong_code');
});

it('knows no demo company', async () => {
  const visitor = new Visitor(node, {code: DEMO_COMPANY_CODE}, demoPhoneNumber(0));

  expect(await visitor.askForCode()).toMatchObject({status: 404});
});

it('counts sockets on its metrics port', async () => {
  await ana.connect();

  expect(await node.metric('earshot_sockets')).toBe(1);
});

it('has no metrics on its public port, even for an administrator', async () => {
  expect(await admin.get('/metrics')).toMatchObject({status: 404});
});

it.each([
  ['believes the named proxy', '127.0.0.1', 204],
  ['believes nobody else', '192.0.2.1', 429],
])('%s about the address that a request came from', async (_, proxy, secondStatus) => {
  const {startNode} = await installationForThisTest({SIGN_UPS_PER_ADDRESS_PER_DAY: '1'});
  const {url} = await startNode({TRUSTED_PROXIES: proxy});
  const signUpFrom = (address: string) =>
    fetch(`${url}/companies/code`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'X-Forwarded-For': address},
      body: JSON.stringify({phoneE164: unusedPhoneNumber()}),
    });
  await signUpFrom('203.0.113.1');

  expect((await signUpFrom('203.0.113.2')).status).toBe(secondStatus);
});

describe('with a certificate and no proxy', async () => {
  const {certFile, keyFile, pem} = createCertificate(installation.folder);
  const {url} = await installation.startNode({
    HOST: '127.0.0.1',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    TRUSTED_PROXIES: '',
  });

  it('answers over TLS', async () => {
    const [response] = await once(https.get(`${url}/health`, {ca: pem}), 'response');

    expect(response.resume().statusCode).toBe(200);
  });

  it('takes a socket over TLS', async () => {
    const socket = new WebSocket(`${url}/socket`, {ca: pem});
    await once(socket, 'open');

    socket.send(JSON.stringify({type: 'session.hello', data: {token: ana.token}}));

    const [answer] = await once(socket, 'message');
    expect(JSON.parse(answer).type).toBe('session.ready');
  });

  it('answers nothing in the clear', async () => {
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
  });
});
