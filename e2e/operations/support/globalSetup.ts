import {execFileSync} from 'node:child_process';

import {projectPath} from '@earshot/dev/src/projectPath';
import checkPostgres from '@earshot/server/testing/globalSetup';

/** These tests run what an operator would run, so they build it as an operator would. */
export default async function buildRelease(): Promise<void> {
  await checkPostgres();
  execFileSync('npm', ['run', 'build'], {
    cwd: projectPath(),
    env: {...process.env, NODE_ENV: 'production'},
    stdio: 'pipe',
  });
}
