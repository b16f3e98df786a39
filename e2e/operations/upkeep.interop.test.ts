import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {describe, expect, it} from 'vitest';

import {UNKNOWN_CURSOR} from '@earshot/protocol';
import {send} from '@earshot/server/src/attachments/testing/files';
import {bodiesOf} from '@earshot/server/testing/chats';

import {type Installation, installationForThisTest, newMasterKey} from './support/installation';
import {chatOver, downloadFrom, foundCompany, through, uploadTo} from './support/people';
import {type ServerProcess, runBuilt} from './support/serverProcess';

const FILE = randomBytes(100_000);
const ALL_THAT_WAS_SENT = {texts: ['Gate 4 is shut', null], isFileWhole: true};

/** Ana has sent Ben a text and a file. */
async function installationInUse() {
  const installation = await installationForThisTest();
  const node = await installation.startNode();
  const workplace = await foundCompany(installation, node);
  const {ana, ben} = workplace;
  await (await chatOver(workplace, [node, node])).ana.say('Gate 4 is shut');
  const fileId = await uploadTo(node, ana, FILE);
  await send(ana, ben, fileId);

  const whatBenFinds = async (on: ServerProcess) => ({
    texts: bodiesOf((await through(on, ben).get('/sync')).body.messages),
    isFileWhole: FILE.equals(await downloadFrom(on, ben, fileId)),
  });
  return {installation, node, workplace, whatBenFinds};
}

describe('a backup restored elsewhere', () => {
  /** The commands of docs/deployment.md, run while the first server is serving. */
  async function restoreCopyOf({env, folder}: Installation): Promise<ServerProcess> {
    const dump = path.join(folder, 'earshot.dump');
    execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, env.DATABASE_URL]);
    const copy = await installationForThisTest({MASTER_KEY: env.MASTER_KEY});
    await cp(env.MEDIA_DIR, copy.env.MEDIA_DIR, {recursive: true});
    const flags = ['--no-owner', '--single-transaction', `--dbname=${copy.env.DATABASE_URL}`];
    execFileSync('pg_restore', [...flags, dump]);
    return copy.startNode();
  }

  it('has the sessions, the messages and the files', async () => {
    const {installation, whatBenFinds} = await installationInUse();

    const restored = await restoreCopyOf(installation);

    expect(await whatBenFinds(restored)).toEqual(ALL_THAT_WAS_SENT);
  });

  it('has a phone that was ahead of it start afresh, even after new messages', async () => {
    const {installation, node, workplace} = await installationInUse();
    const restored = await restoreCopyOf(installation);
    const before = await chatOver(workplace, [node, node]);
    await before.ana.say('Too late for the backup');
    const {cursor} = await before.ben.sync();
    const after = await chatOver(workplace, [restored, restored]);
    await after.ana.say('Are we back?');

    expect(await after.ben.sync(cursor)).toMatchObject({error: {code: UNKNOWN_CURSOR}});
  });
});

describe('rotating the master key', () => {
  const NEW_MASTER_KEY = newMasterKey();
  const rotate = (env: object) => runBuilt('rotateKey', {...env, NEW_MASTER_KEY}).ended;

  it('leaves everything readable with the new key', async () => {
    const {installation, node, whatBenFinds} = await installationInUse();
    await node.stop('SIGTERM');

    await rotate(installation.env);

    const restarted = await installation.startNode({MASTER_KEY: NEW_MASTER_KEY});
    expect(await whatBenFinds(restarted)).toEqual(ALL_THAT_WAS_SENT);
  });

  it('leaves the old key useless', async () => {
    const {installation} = await installationInUse();

    await rotate(installation.env);

    await expect(installation.startNode()).rejects.toThrow('MASTER_KEY is not the key');
  });

  it('does nothing the second time', async () => {
    const {env} = (await installationInUse()).installation;
    await rotate(env);

    expect(await rotate(env)).toEqual({exitCode: 0, output: expect.stringContaining('anew: 0.')});
  });

  it('is refused without the present key', async () => {
    const {env} = (await installationInUse()).installation;

    expect(await rotate({...env, MASTER_KEY: newMasterKey()})).toEqual({
      exitCode: 1,
      output: 'MASTER_KEY is not the key that this database was encrypted with.\n',
    });
  });
});
