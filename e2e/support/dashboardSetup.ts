import {exec} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import type {TestProject} from 'vitest/node';

import {projectPath} from '@earshot/dev/src/projectPath';
import {exitWith} from '@earshot/server/src/setupProblem';
import checkPostgres from '@earshot/server/testing/globalSetup';

import {findChromium} from './chromium';

declare module 'vitest' {
  interface ProvidedContext {
    dashboardDir: string;
  }
}

export default async function buildDashboard(project: TestProject): Promise<() => Promise<void>> {
  await checkPostgres().then(findChromium).catch(exitWith);
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-dashboard-'));
  // In a process of its own: under Vitest's NODE_ENV, Vite would build with React's debug code.
  await promisify(exec)(`npm run build -- --outDir "${folder}"`, {
    cwd: projectPath('dashboard'),
    env: {...process.env, NODE_ENV: 'production'},
  });
  project.provide('dashboardDir', folder);
  return () => rm(folder, {recursive: true});
}
