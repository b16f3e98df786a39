import getPort from 'get-port';
import {expect, it} from 'vitest';

import {installationForThisTest, newMasterKey} from './support/installation';
import {signUp} from './support/people';

const oneLineNaming = (setting: string) => new RegExp(`^Exit code 1: .*\\b${setting}\\b.*\\n$`);

it.each([
  ['MASTER_KEY', ''],
  ['MASTER_KEY', Buffer.alloc(32).toString('base64')],
  ['PUBLIC_URL', 'http://earshot.invalid'],
  ['KANNEL_URL', ''],
  ['TRUSTED_PROXIES', ''],
  ['MEDIA_DIR', '/dev/null/media'],
])('stops with one line when %s is "%s"', async (setting, value) => {
  const {startNode} = await installationForThisTest();

  await expect(startNode({[setting]: value})).rejects.toThrow(oneLineNaming(setting));
});

it.each([
  ['DATABASE_URL', 'postgres://earshot:hunter2@127.0.0.1:PORT/earshot'],
  ['REDIS_URL', 'redis://:hunter2@127.0.0.1:PORT'],
])('stops with one line when nothing answers at %s', async (setting, address) => {
  const {startNode} = await installationForThisTest();
  const unusedPort = await getPort({host: '127.0.0.1'});

  const starting = startNode({[setting]: address.replace('PORT', `${unusedPort}`)});

  await expect(starting).rejects.toThrow(oneLineNaming(setting));
});

it('stops with one line when the certificate is not one', async () => {
  const {startNode} = await installationForThisTest();

  const starting = startNode({
    TLS_CERT_FILE: import.meta.filename,
    TLS_KEY_FILE: import.meta.filename,
  });

  await expect(starting).rejects.toThrow(oneLineNaming('TLS_CERT_FILE'));
});

it("stops with one line when the master key is not the database's", async () => {
  const installation = await installationForThisTest();
  await signUp(installation, await installation.startNode());

  const starting = installation.startNode({MASTER_KEY: newMasterKey()});

  await expect(starting).rejects.toThrow(oneLineNaming('MASTER_KEY'));
});

it('says only that it is listening, which for plain HTTP is on loopback', async () => {
  const {startNode} = await installationForThisTest();

  const node = await startNode();

  expect(JSON.parse(node.output())).toMatchObject({msg: 'Earshot is listening', host: '127.0.0.1'});
});

it('does not load the AWS SDK when media is in a folder', async () => {
  const {startNode} = await installationForThisTest();

  const log = (await startNode({NODE_DEBUG: 'esm'})).output();

  const loaded = ['sequelize', '@aws-sdk'].filter(name => log.includes(`node_modules/${name}/`));
  expect(loaded).toEqual(['sequelize']);
});

it('lets three nodes migrate an empty database at once', async () => {
  const installation = await installationForThisTest();

  const nodes = await Promise.all([1, 2, 3].map(() => installation.startNode()));

  const signUps = await Promise.all(nodes.map(node => signUp(installation, node)));
  expect(signUps.map(({status}) => status)).toEqual([200, 200, 200]);
});
