import {expect} from 'vitest';

import {standInSettings} from '@earshot/dev/src/documentServers/documentServers';

import {withAnaSignedIn, withSource} from '../../../src/documentSources/testing/connected';
import {codeOf, visitSignIn} from '../../../src/documentSources/testing/sources';
import {type IsolationCases, expectLeftOut, expectNotFound} from '../scene';

export const cases: IsolationCases = {
  async 'GET /document-sources'({server, stranger}) {
    const {ben} = await withAnaSignedIn(server);
    expectLeftOut(await stranger.get('/document-sources'), 'Company drive');
    expect((await ben.get('/document-sources')).body.sources).toMatchObject([{isSignedIn: false}]);
  },
  async 'GET /document-sources/callback'({server}) {
    const {ana, source} = await withSource(server);
    await visitSignIn(ana, source);
    expect(codeOf(await ana.get(`${source}/entries`))).toBe('source_sign_in');
  },
  async 'POST /document-sources/:id/sign-in'({server, stranger}) {
    const {source} = await withSource(server);
    await expectNotFound([stranger], who => who.post(`${source}/sign-in`));
  },
  async 'PUT /document-sources/:id/sign-in'({server, stranger}) {
    const {ana, source} = await withSource(server);
    const returned = await visitSignIn(ana, source);
    await expectNotFound([stranger], who => who.put(`${source}/sign-in`, returned));
  },
  async 'DELETE /document-sources/:id/sign-in'({server, stranger}) {
    const {ana, admin, source} = await withAnaSignedIn(server);
    await expectNotFound([stranger], who => who.delete(`${source}/sign-in`));
    await admin.delete(`${source}/sign-in`);
    expect((await ana.get(`${source}/entries`)).status).toBe(200);
  },
  async 'GET /document-sources/:id/entries'({server, stranger}) {
    const {admin, source} = await withAnaSignedIn(server);
    await expectNotFound([stranger], who => who.get(`${source}/entries`));
    expect(codeOf(await admin.get(`${source}/entries`))).toBe('source_sign_in');
  },
  async 'POST /document-sources/:id/copies'({server, stranger}) {
    const {admin, source} = await withAnaSignedIn(server);
    const rota = {fileId: '/Rota.txt'};
    await expectNotFound([stranger], who => who.post(`${source}/copies`, rota));
    expect(codeOf(await admin.post(`${source}/copies`, rota))).toBe('source_sign_in');
  },
  async 'GET /admin/document-sources'({server, stranger}) {
    await withSource(server);
    expectLeftOut(await stranger.get('/admin/document-sources'), 'Company drive');
  },
  async 'POST /admin/document-sources'({server, company, ana, stranger}) {
    const settings = {...standInSettings(server.url, 'webdav'), companyId: company.id};
    const {body} = await stranger.post('/admin/document-sources', settings);
    expectLeftOut(await ana.get('/document-sources'), body.source.id);
  },
  async 'PUT /admin/document-sources/:id'({server, stranger}) {
    const {source, standIns} = await withSource(server);
    await expectNotFound([stranger], who =>
      who.put(`/admin${source}`, standInSettings(standIns.url, 'cmis')),
    );
  },
  async 'DELETE /admin/document-sources/:id'({server, stranger}) {
    const {source} = await withSource(server);
    await expectNotFound([stranger], who => who.delete(`/admin${source}`));
  },
};
