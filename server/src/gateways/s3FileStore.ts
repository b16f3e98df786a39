import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type {Readable} from 'node:stream';

import {MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import type {FileStore} from './fileStore';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const SILENCE_TIMEOUT_MS = MINUTE_MS;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3FileStore(settings: S3Settings): FileStore {
  const {endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey} = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    forcePathStyle: true,
    // Not every S3 server reads trailing checksums, and each stored segment carries a tag anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Whoever called logs a failure. With no logger the SDK also prints it to the console.
    logger: {debug() {}, info() {}, warn() {}, error() {}},
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: SILENCE_TIMEOUT_MS,
      // A transfer lasts as long as its phone takes, so none may queue behind the SDK's 50 sockets.
      httpAgent: {maxSockets: Infinity},
      httpsAgent: {maxSockets: Infinity},
    },
  });

  return {
    async write(Key, Body, ContentLength) {
      // Left alone, the SDK keeps waiting for the rest of a body that has failed.
      const request = new AbortController();
      Body.once('error', () => request.abort());
      await client.send(new PutObjectCommand({Bucket, Key, Body, ContentLength}), {
        abortSignal: request.signal,
      });
    },
    async read(Key, {start, end}) {
      const {Body} = await client.send(
        new GetObjectCommand({Bucket, Key, Range: `bytes=${start}-${end}`}),
      );
      return Body as Readable;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({Bucket, Key}));
    },
  };
}
