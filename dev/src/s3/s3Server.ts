import {randomUUID} from 'node:crypto';

import type {S3Settings} from '@earshot/server/src/gateways/s3FileStore';

import {startRclone} from '../rclone';

export interface S3Server {
  port: number;
  settings: S3Settings;
  stop(): Promise<void>;
}

/** A real S3 server on loopback, with one empty bucket. */
export async function startS3Server(): Promise<S3Server> {
  const access = {bucket: 'earshot', accessKeyId: 'earshot', secretAccessKey: randomUUID()};
  const flags = [`--auth-key=${access.accessKeyId},${access.secretAccessKey}`];
  const {port, url, stop} = await startRclone('s3', flags, [access.bucket]);
  return {port, settings: {...access, endpoint: url, region: 'us-east-1'}, stop};
}
