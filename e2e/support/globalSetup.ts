import express from 'express';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build} from 'vite';
import type {TestProject} from 'vitest/node';

import {spawnExpo} from '@earshot/dev/src/expoCli';
import {projectPath} from '@earshot/dev/src/projectPath';
import {listen} from '@earshot/server/src/listen';
import {exitWith} from '@earshot/server/src/setupProblem';
import checkPostgres from '@earshot/server/testing/globalSetup';

import {findChromium} from './chromium';

declare module 'vitest' {
  interface ProvidedContext {
    dashboardDir: string;
    previewUrl: string;
  }
}

async function buildPreview(outDir: string): Promise<void> {
  const expo = spawnExpo({
    workspace: 'dev/preview',
    args: ['export', '--platform', 'web', '--no-minify', '--output-dir', outDir],
    env: {NODE_ENV: 'production'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error('The preview did not build');
  }
}

/** Builds the dashboard and the preview once for all browser tests. */
export default async function buildSites(project: TestProject): Promise<() => Promise<void>> {
  await checkPostgres().then(findChromium).catch(exitWith);
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-sites-'));
  const dashboardDir = path.join(folder, 'dashboard');
  const previewDir = path.join(folder, 'preview');
  await Promise.all([
    build({root: projectPath('dashboard'), logLevel: 'error', build: {outDir: dashboardDir}}),
    buildPreview(previewDir),
  ]);

  const previewSite = http.createServer(express().use(express.static(previewDir)));
  project.provide('previewUrl', `http://127.0.0.1:${await listen(previewSite, '127.0.0.1', 0)}`);
  project.provide('dashboardDir', dashboardDir);
  return async () => {
    previewSite.close();
    await rm(folder, {recursive: true});
  };
}
