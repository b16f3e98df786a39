import express from 'express';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import type {TestProject} from 'vitest/node';

import {spawnExpo} from '@earshot/dev/src/expoCli';
import {listen} from '@earshot/server/src/listen';

import buildDashboard from './dashboardSetup';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

async function buildPreview(outDir: string): Promise<void> {
  const expo = spawnExpo({
    workspace: 'dev/preview',
    args: ['export', '--platform', 'web', '--no-minify', '--output-dir', outDir],
    env: {NODE_ENV: 'production'},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [[exitCode], complaints] = await Promise.all([once(expo, 'exit'), text(expo.stderr!)]);
  if (exitCode !== 0) {
    throw new Error(`The preview did not build:\n${complaints}`);
  }
}

/** Builds the dashboard and the preview once for all browser tests. */
export default async function buildSites(project: TestProject): Promise<() => Promise<void>> {
  const removeDashboard = await buildDashboard(project);
  const previewDir = await mkdtemp(path.join(tmpdir(), 'earshot-preview-'));
  await buildPreview(previewDir);

  const previewSite = http.createServer(express().use(express.static(previewDir)));
  project.provide('previewUrl', `http://127.0.0.1:${await listen(previewSite, '127.0.0.1', 0)}`);
  return async () => {
    previewSite.close();
    await Promise.all([removeDashboard(), rm(previewDir, {recursive: true})]);
  };
}
