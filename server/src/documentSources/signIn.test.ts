import {describe, expect, it} from 'vitest';

import {standInSettings} from '@earshot/dev/src/documentServers/documentServers';
import {CLIENT} from '@earshot/dev/src/documentServers/oauthServer';
import {HOUR_MS} from '@earshot/protocol';

import type {Person} from '../../testing/company';
import {HttpClient} from '../../testing/httpClient';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {MAX_SOURCES} from './manageSources';
import {SIGN_IN_LIFETIME_MS} from './signIn';
import {withAnaSignedIn, withSource} from './testing/connected';
import {addSourceAt, codeOf, signInTo, visitSignIn} from './testing/sources';

const server = await serverForThisFile();

function credentialsOf({id}: Person) {
  return server.services.db.SourceCredential.findAll({where: {employeeId: id}});
}

function change(
  {admin, source, standIns}: Awaited<ReturnType<typeof withSource>>,
  changes: object,
) {
  return admin.put(`/admin${source}`, {
    ...standInSettings(standIns.url, 'webdav'),
    clientSecret: '',
    ...changes,
  });
}

describe('signing in to a source', () => {
  it('returns to the app through the server', async () => {
    const {ana, source} = await withSource(server);

    expect((await visitSignIn(ana, source)).returnedUrl).toMatch(
      /^earshot:\/\/document-source\?code=/,
    );
  });

  it('stores the tokens encrypted', async () => {
    const {ana, standIns} = await withAnaSignedIn(server);

    const [credential] = await credentialsOf(ana);

    expect(credential!.sealedTokens.toString()).not.toContain([...standIns.oauth.accessTokens][0]);
  });

  it('is no error when the employee declines', async () => {
    const {ana, source} = await withSource(server);

    const {body} = await ana.put(`${source}/sign-in`, await visitSignIn(ana, source, 'Deny'));

    expect(body).toEqual({isSignedIn: false});
  });

  it('cannot be finished by a colleague', async () => {
    const {ana, ben, source} = await withSource(server);

    const answer = await ben.put(`${source}/sign-in`, await visitSignIn(ana, source));

    expect(codeOf(answer)).toBe('sign_in_expired');
  });

  it('cannot be finished after 15 minutes', async () => {
    const {ana, source} = await withSource(server);
    const returned = await visitSignIn(ana, source);

    server.clock.advance(SIGN_IN_LIFETIME_MS);

    expect(codeOf(await ana.put(`${source}/sign-in`, returned))).toBe('sign_in_expired');
  });

  it('points to the settings when the client secret is wrong', async () => {
    const {ana, source} = await withSource(server, {clientSecret: 'mistyped'});

    expect(codeOf(await signInTo(ana, source))).toBe('source_misconfigured');
  });

  it('keeps nothing if the address changes while the code is being traded', async () => {
    const scene = await withSource(server);
    scene.standIns.ahead.post('/{*token}', (_req, _res, next) =>
      change(scene, {address: `${scene.standIns.url}/other`}).then(() => next()),
    );

    await signInTo(scene.ana, scene.source);

    expect(await credentialsOf(scene.ana)).toEqual([]);
  });
});

describe('an access token', () => {
  it('is renewed when the source refuses it', async () => {
    const {ana, source, standIns} = await withAnaSignedIn(server);

    standIns.oauth.accessTokens.clear();

    expect((await ana.get(`${source}/entries`)).status).toBe(200);
  });

  it('is renewed once when requests on two nodes find it expired', async () => {
    const {ana, source, standIns} = await withAnaSignedIn(server);
    const anaElsewhere = new HttpClient((await server.addNode()).url, ana.token);
    server.clock.advance(HOUR_MS);

    const answers = await Promise.all(
      [ana, anaElsewhere, ana, anaElsewhere].map(each => each.get(`${source}/entries`)),
    );

    expect(answers.map(({status}) => status)).toEqual([200, 200, 200, 200]);
    expect(standIns.oauth.accessTokens.size).toBe(2);
  });

  it('is renewed after a node died holding the lease', async () => {
    const {ana, source} = await withAnaSignedIn(server);
    const [credential] = await credentialsOf(ana);
    await credential!.update({refreshingUntil: new Date(server.clock.now() + 1)});

    server.clock.advance(HOUR_MS);

    expect((await ana.get(`${source}/entries`)).status).toBe(200);
  });

  it('asks for a new sign-in once the refresh token is revoked', async () => {
    const {ana, source, standIns} = await withAnaSignedIn(server);
    standIns.oauth.refreshTokens.clear();
    server.clock.advance(HOUR_MS);

    expect(codeOf(await ana.get(`${source}/entries`))).toBe('source_sign_in');
    expect(await credentialsOf(ana)).toEqual([]);
  });

  it('outlasts an outage of the source', async () => {
    const {ana, source, standIns} = await withAnaSignedIn(server);
    standIns.ahead.use((_req, res) => res.sendStatus(503));
    server.clock.advance(HOUR_MS);

    expect(codeOf(await ana.get(`${source}/entries`))).toBe('source_unreachable');
    expect(await credentialsOf(ana)).toMatchObject([{refreshingUntil: null}]);
  });
});

describe('tokens are deleted', () => {
  it('on signing out of the source', async () => {
    const {ana, source} = await withAnaSignedIn(server);

    await ana.delete(`${source}/sign-in`);

    expect(await credentialsOf(ana)).toEqual([]);
  });

  it('on deactivation', async () => {
    const {ana, admin} = await withAnaSignedIn(server);

    await admin.patch(`/admin/employees/${ana.id}`, {status: 'deactivated'});

    expect(await credentialsOf(ana)).toEqual([]);
  });

  it('on erasure', async () => {
    const {ana, admin} = await withAnaSignedIn(server);
    await ana.post('/me/deletion-request');
    const [request] = (await admin.get('/admin/deletion-requests')).body.requests;

    await admin.post(`/admin/deletion-requests/${request.id}/erase`);

    expect(await credentialsOf(ana)).toEqual([]);
  });

  it("when the source's address changes", async () => {
    const scene = await withAnaSignedIn(server);

    await change(scene, {address: `${scene.standIns.url}/other`});

    expect(await credentialsOf(scene.ana)).toEqual([]);
  });
});

describe('an administrator', () => {
  it('renames a source without losing its secret or its sign-ins', async () => {
    const scene = await withAnaSignedIn(server);
    server.clock.advance(HOUR_MS);

    await change(scene, {name: 'Shared drive'});

    expect((await scene.ana.get(`${scene.source}/entries`)).status).toBe(200);
  });

  it('cannot read a saved secret', async () => {
    const {admin} = await withSource(server);

    const {body} = await admin.get('/admin/document-sources');

    expect(body.sources).toMatchObject([{hasClientSecret: true}]);
    expect(JSON.stringify(body)).not.toContain(CLIENT.clientSecret);
  });

  it('cannot have a saved secret sent to a new token address', async () => {
    const scene = await withSource(server);

    const {body} = await change(scene, {tokenUrl: `${scene.standIns.url}/other`});

    expect(body.error).toMatchObject({code: 'invalid', field: 'clientSecret'});
  });

  it.each(['cloud.example', 'ftp://cloud.example', 'https://ana:secret@cloud.example'])(
    'is refused the address %s',
    async address => {
      const {body} = await change(await withSource(server), {address});

      expect(body.error).toMatchObject({code: 'invalid', field: 'address'});
    },
  );

  it('is refused a source past the limit', async () => {
    const {admin, standIns} = await withSource(server);
    await Promise.all(
      Array.from({length: MAX_SOURCES - 1}, () => addSourceAt(admin, standIns.url)),
    );

    const answer = await admin.post(
      '/admin/document-sources',
      standInSettings(standIns.url, 'cmis'),
    );

    expect(codeOf(answer)).toBe('too_many_sources');
  });

  it('leaves each act in the audit log', async () => {
    const scene = await withSource(server, {address: 'https://old.example/dav'});
    await change(scene, {address: 'https://new.example/dav'});
    await scene.admin.delete(`/admin${scene.source}`);

    const log = JSON.stringify((await scene.admin.get('/admin/audit')).body);

    expect(log.match(/\w+ the document source [^"]+/g)).toEqual([
      'Deleted the document source Company drive (new.example)',
      'Changed the document source Company drive (new.example)',
      'Added the document source Company drive (old.example)',
    ]);
  });
});
