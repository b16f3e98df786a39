import {onTestFinished} from 'vitest';

import type {SourceSettings} from '@earshot/protocol';

import type {TestServer} from '../../../testing/testServer';
import {pairOn} from '../../attachments/testing/files';
import {addSourceAt, signInTo, startStandIns} from './sources';

interface Options extends Partial<SourceSettings> {
  texts?: Record<string, string>;
}

/** Ana and Ben's company has one source, which lasts as long as the test. */
export async function withSource(server: TestServer, {texts, ...settings}: Options = {}) {
  const [pair, standIns] = await Promise.all([pairOn(server), startStandIns(texts)]);
  onTestFinished(standIns.stop);
  return {...pair, standIns, source: await addSourceAt(pair.admin, standIns.url, settings)};
}

export async function withAnaSignedIn(server: TestServer, options?: Options) {
  const scene = await withSource(server, options);
  await signInTo(scene.ana, scene.source);
  return scene;
}
