import {describe, expect, it, onTestFinished} from 'vitest';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {guardedFetch} from './guardedFetch';
import {withAnaSignedIn, withSource} from './testing/connected';
import {codeOf, namesIn, serveOnLoopback, signInTo} from './testing/sources';

const LISTED = '127.0.0.1';
const server = await serverForThisFile({settings: {privateSourceAddresses: [LISTED]}});

async function otherServer(host: string) {
  const other = await serveOnLoopback((_req, res) => res.send('Ana on days'), host);
  onTestFinished(other.stop);
  return other;
}

function fetchWith(privateSourceAddresses: string[], url: string) {
  const {services} = server;
  const settings = {...services.settings, privateSourceAddresses};
  return guardedFetch({...services, settings}, {url: new URL(url)}, response => response.text());
}

it.each([LISTED, 'localhost'])('makes no connection to %s when nothing is listed', async host => {
  const other = await otherServer(LISTED);

  await expect(fetchWith([], other.url.replace(LISTED, host))).rejects.toMatchObject({
    code: 'source_address_refused',
  });
  expect(other.heard.connections).toBe(0);
});

it('reaches a listed address by its name', async () => {
  const other = await otherServer(LISTED);

  expect(await fetchWith([LISTED], other.url.replace(LISTED, 'localhost'))).toBe('Ana on days');
});

// Only Linux has a second loopback address without being set up for it.
describe.runIf(process.platform === 'linux')('an address beside the listed one', () => {
  const UNLISTED = '127.0.0.2';

  it('is not asked for tokens', async () => {
    const other = await otherServer(UNLISTED);
    const {ana, source} = await withSource(server, {tokenUrl: other.url});

    expect(codeOf(await signInTo(ana, source))).toBe('source_address_refused');
    expect(other.heard.connections).toBe(0);
  });

  it('is not reached through a redirect', async () => {
    const other = await otherServer(UNLISTED);
    const {ana, source, standIns} = await withAnaSignedIn(server);
    standIns.ahead.use((_req, res) => res.redirect(other.url));

    expect(codeOf(await ana.get(`${source}/entries`))).toBe('source_address_refused');
    expect(other.heard.connections).toBe(0);
  });
});

describe('another origin', () => {
  it('can serve a redirected download, and gets no token', async () => {
    const other = await otherServer(LISTED);
    const {ana, source, standIns} = await withAnaSignedIn(server);
    standIns.ahead.get('/{*file}', (_req, res) => res.redirect(other.url));

    expect((await ana.post(`${source}/copies`, {fileId: '/Rota.txt'})).status).toBe(201);
    expect(other.heard.authorizations).toEqual([undefined]);
  });

  it('gets no grant through a redirect of the token address', async () => {
    const other = await otherServer(LISTED);
    const {ana, source, standIns} = await withSource(server);
    standIns.ahead.post('/{*token}', (_req, res) => res.redirect(307, other.url));

    expect(codeOf(await signInTo(ana, source))).toBe('source_misconfigured');
    expect(other.heard.connections).toBe(0);
  });

  it('is not asked when a CMIS repository names it as its root', async () => {
    const other = await otherServer(LISTED);
    const {ana, source, standIns} = await withAnaSignedIn(server, {kind: 'cmis'});
    const rootFolderUrl = `${other.url}/stand-ins/cmis/main/root`;
    standIns.ahead.get('/stand-ins/cmis', (_req, res) => res.json({main: {rootFolderUrl}}));

    expect(namesIn(await ana.get(`${source}/entries`))).toEqual(['Plans', 'Rota.txt']);
    expect(other.heard.connections).toBe(0);
  });
});

it('gives up on a source that does not answer', async () => {
  const silent = await serveOnLoopback(() => {});
  onTestFinished(silent.stop);

  const asking = guardedFetch(server.services, {url: new URL(silent.url), timeoutMs: 1}, response =>
    response.text(),
  );

  await expect(asking).rejects.toMatchObject({code: 'source_unreachable'});
});
