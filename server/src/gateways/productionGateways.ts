import {access, constants, mkdir} from 'node:fs/promises';

import {randomCode} from '../auth/randomCode';
import {createLog} from '../log';
import type {Gateways} from '../services';
import type {Environment} from '../settings/environment';
import {SetupProblem} from '../setupProblem';
import {systemClock} from './clock';
import {createDiskFileStore} from './diskFileStore';
import type {FileStore} from './fileStore';
import {createHttpPushRelay} from './httpPushRelay';
import {createKannelSms} from './kannelSms';
import {createLocalBus} from './localBus';
import {RedisBus} from './redisBus';

async function openFileStore(env: Environment): Promise<FileStore> {
  if (env.S3_ENDPOINT) {
    // The SDK is slow to load and large in memory, so only a server that uses it pays.
    const {createS3FileStore} = await import('./s3FileStore');
    return createS3FileStore({
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      bucket: env.S3_BUCKET,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    });
  }
  try {
    await mkdir(env.MEDIA_DIR, {recursive: true, mode: 0o700});
    await access(env.MEDIA_DIR, constants.W_OK);
  } catch {
    throw new SetupProblem('MEDIA_DIR must be a folder that the server may write to.');
  }
  return createDiskFileStore(env.MEDIA_DIR);
}

export async function productionGateways(env: Environment): Promise<Gateways> {
  const log = createLog(env.LOG_LEVEL);
  return {
    bus: env.REDIS_URL ? await new RedisBus(env.REDIS_URL, log).connect() : createLocalBus(),
    clock: systemClock,
    files: await openFileStore(env),
    log,
    makeCode: randomCode,
    pushRelay: env.PUSH_RELAY_URL ? createHttpPushRelay(env.PUSH_RELAY_URL) : null,
    sms: createKannelSms(env.KANNEL_URL),
  };
}
