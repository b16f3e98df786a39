import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';

import {MINUTE_MS} from '@earshot/protocol';

import {projectPath} from './projectPath';

const ON_A_BUSY_MACHINE = {timeout: 2 * MINUTE_MS};

/** From a process of its own, because Metro and whoever starts it end together. */
async function startPreview() {
  const script = `
    import {startMetro} from './dev/src/metro.ts';
    import {THIS_MACHINE as reach} from './dev/src/reach.ts';
    const port = ${await getPort({host: '127.0.0.1'})};
    process.on('message', () => process.exit());
    process.send(await startMetro({workspace: 'dev/preview', port, reach, serverUrl: ''}));`;
  const starter = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script], {
    cwd: projectPath(),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [url] = await once(starter, 'message');
  onTestFinished(async () => {
    starter.send('exit');
    await once(starter, 'exit');
  });
  return url;
}

it('gives out an address only once it can be opened', ON_A_BUSY_MACHINE, async () => {
  const url = await startPreview();

  const answer = await fetch(`${url}/status`);

  expect(await answer.text()).toBe('packager-status:running');
});
