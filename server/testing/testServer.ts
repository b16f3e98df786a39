import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {devSettings} from '@earshot/dev/src/devSettings';
import {createScratchDatabase} from '@earshot/dev/src/postgres/databases';

import {randomCode} from '../src/auth/randomCode';
import {createDiskFileStore} from '../src/gateways/diskFileStore';
import {createLocalBus} from '../src/gateways/localBus';
import {createLog} from '../src/log';
import type {Gateways} from '../src/services';
import type {Settings} from '../src/settings/settings';
import {RecordingSms} from './recordingSms';
import {type TestClock, stoppedClock} from './testClock';
import {type TestNode, startTestNode} from './testNode';

export interface TestServerOptions {
  clock?: TestClock;
  settings?: Partial<Settings>;
  gateways?: Partial<Gateways>;
}

/** The real server on a database of its own. It imports no test runner, so any of them can use it. */
export interface TestServer extends TestNode {
  clock: TestClock;
  sms: RecordingSms;
  mediaDir: string;
  /** Every line that it has logged. Set TEST_LOG=1 to see them as well. */
  logLines: string[];
  /** Moves the clock on, and settles every deadline that has passed. */
  advance(ms: number): Promise<void>;
  /** Another node on the same database, bus and files. */
  addNode(): Promise<TestNode>;
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'earshot-media-'));
  const clock = options.clock ?? stoppedClock();
  const sms = new RecordingSms();
  const logLines: string[] = [];

  function write(line: string): void {
    logLines.push(line);
    if (process.env.TEST_LOG) {
      process.stderr.write(line);
    }
  }

  const gateways: Gateways = {
    bus: createLocalBus(),
    clock,
    files: createDiskFileStore(mediaDir),
    log: createLog('info', {write}),
    makeCode: randomCode,
    pushRelay: null,
    sms,
    ...options.gateways,
  };
  const settingsAt = (publicUrl: string): Settings => ({
    ...devSettings({databaseUrl: database.url, publicUrl, dashboardDir: `${mediaDir}-dashboard`}),
    ...options.settings,
  });

  const first = await startTestNode(settingsAt, gateways);
  const nodes = [first];
  return {
    url: first.url,
    get services() {
      return first.services;
    },
    sweep: first.sweep,
    restart: first.restart,
    clock,
    sms,
    mediaDir,
    logLines,
    async advance(ms) {
      clock.advance(ms);
      await Promise.all(nodes.map(node => node.sweep()));
    },
    async addNode() {
      const node = await startTestNode(settingsAt, gateways);
      nodes.push(node);
      return node;
    },
    async stop() {
      await Promise.all(nodes.map(node => node.stop()));
      await database.drop();
      await rm(mediaDir, {recursive: true, force: true});
    },
  };
}
