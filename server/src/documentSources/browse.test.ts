import {gzipSync} from 'node:zlib';
import {describe, expect, it} from 'vitest';

import {MAX_ATTACHMENT_BYTES, UNKNOWN_MIME} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {download, send} from '../attachments/testing/files';
import {unseal} from '../encryption/cipher';
import {MAX_ANSWER_BYTES} from './guardedFetch';
import {withAnaSignedIn} from './testing/connected';
import {codeOf, manyNotes, namesIn} from './testing/sources';

const server = await serverForThisFile();
const ROTA = {fileId: '/Rota.txt'};

describe.each([
  ['webdav', 'cloud_drive'],
  ['cmis', 'ecm'],
] as const)('a %s source', (kind, attachmentSource) => {
  it('lists its top folder', async () => {
    const {ana, source} = await withAnaSignedIn(server, {kind});

    const {body} = await ana.get(`${source}/entries`);

    expect(body).toEqual({
      entries: [
        {type: 'folder', id: '/Plans', name: 'Plans'},
        {
          type: 'file',
          id: '/Rota.txt',
          name: 'Rota.txt',
          mime: 'text/plain',
          sizeBytes: 11,
          modifiedAt: '2026-11-16T09:30:00.000Z',
        },
      ],
      nextOffset: null,
    });
  });

  it('lists a folder inside it', async () => {
    const {ana, source} = await withAnaSignedIn(server, {kind});

    expect(namesIn(await ana.get(`${source}/entries?folderId=/Plans`))).toEqual(['Berth 4.txt']);
  });

  it('gives a long folder in pages, each entry once', async () => {
    const texts = manyNotes(110);
    const {ana, source} = await withAnaSignedIn(server, {kind, texts});

    const first = await ana.get(`${source}/entries`);
    const second = await ana.get(`${source}/entries?offset=${first.body.nextOffset}`);

    expect([first, second].flatMap(namesIn).map(name => `/${name}`)).toEqual(Object.keys(texts));
    expect(second.body.nextOffset).toBeNull();
  });

  it('copies a file that the recipient opens with no account there', async () => {
    const {ana, ben, source} = await withAnaSignedIn(server, {kind});

    const {body} = await ana.post(`${source}/copies`, ROTA);
    await send(ana, ben, body.attachmentId);

    expect(await (await download(ben, body.attachmentId)).text()).toBe('Ana on days');
  });

  it('keeps where a copy came from', async () => {
    const {ana, company, source, standIns} = await withAnaSignedIn(server, {kind});

    const {body} = await ana.post(`${source}/copies`, ROTA);

    const row = (await server.services.db.Attachment.findByPk(body.attachmentId))!;
    const key = await server.services.keys.forCompany(company.id);
    expect(row.source).toBe(attachmentSource);
    expect(unseal(key, `attachment-source:${row.id}`, row.sourceRef!).toString()).toMatch(
      new RegExp(`^${standIns.url}/.*Rota.txt$`),
    );
  });

  it('copies an empty file', async () => {
    const {ana, source} = await withAnaSignedIn(server, {kind, texts: {'/Rota.txt': ''}});

    expect((await ana.post(`${source}/copies`, ROTA)).body.payload.sizeBytes).toBe(0);
  });

  it('refuses a file over 100 MB', async () => {
    const {ana, source, standIns} = await withAnaSignedIn(server, {kind});
    standIns.files.get('/Rota.txt')!.content = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);

    const {status, body} = await ana.post(`${source}/copies`, ROTA);

    expect([status, body.error.message]).toEqual([413, 'Files are limited to 100 MB']);
  });

  it('says that a file has gone', async () => {
    const {ana, source} = await withAnaSignedIn(server, {kind, texts: {}});

    expect(codeOf(await ana.post(`${source}/copies`, ROTA))).toBe('source_missing');
  });

  it('does not copy a folder', async () => {
    const {ana, source} = await withAnaSignedIn(server, {kind});

    expect(codeOf(await ana.post(`${source}/copies`, {fileId: '/Plans'}))).toBe('not_found');
  });

  it.each([
    [200, 'source_misconfigured'],
    [403, 'source_forbidden'],
    [503, 'source_unreachable'],
  ])('explains a web page with status %i as %s', async (status, code) => {
    const {ana, source, standIns} = await withAnaSignedIn(server, {kind});
    standIns.ahead.use((_req, res) => res.status(status).send('<html>Welcome</html>'));

    expect(codeOf(await ana.get(`${source}/entries`))).toBe(code);
  });
});

it.each(['/../oauth', '/Plans/..%5C..'])(
  'lets no path such as %s climb out of a WebDAV source',
  async path => {
    const {ana, source} = await withAnaSignedIn(server);

    expect(codeOf(await ana.get(`${source}/entries?folderId=${path}`))).toBe('not_found');
  },
);

it('copies a file whose stated type is malformed', async () => {
  const {ana, source, standIns} = await withAnaSignedIn(server);
  standIns.files.get('/Rota.txt')!.mime = 'Text file';

  expect((await ana.post(`${source}/copies`, ROTA)).body.payload.mime).toBe(UNKNOWN_MIME);
});

it('refuses a listing that unpacks to more than the limit', async () => {
  const {ana, source, standIns} = await withAnaSignedIn(server);
  const packed = gzipSync(Buffer.alloc(MAX_ANSWER_BYTES + 1));
  standIns.ahead.use((_req, res) => res.set('Content-Encoding', 'gzip').send(packed));

  expect(codeOf(await ana.get(`${source}/entries`))).toBe('source_answer_too_large');
});

it('refuses a download that breaks off', async () => {
  const {ana, source, standIns} = await withAnaSignedIn(server);
  standIns.ahead.get('/{*file}', (_req, res) => res.write('Ana', () => res.socket?.end()));

  expect(codeOf(await ana.post(`${source}/copies`, ROTA))).toBe('incomplete');
});

it('stops a download that runs past its stated size', async () => {
  const {ana, source, standIns} = await withAnaSignedIn(server);
  standIns.ahead.get('/{*file}', (_req, res) => res.write('Ana on days, and on and on'));

  expect(codeOf(await ana.post(`${source}/copies`, ROTA))).toBe('too_large');
});
