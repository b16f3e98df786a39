import {randomBytes} from 'node:crypto';
import {afterAll, expect, it} from 'vitest';

import {startLinkProxy} from '@earshot/dev/src/network/linkProxy';
import {startS3Server} from '@earshot/dev/src/s3/s3Server';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {announce, bytesOf, download, pairOn, put, upload} from '../attachments/testing/files';
import {createS3FileStore} from './s3FileStore';
import {itIsAFileStore} from './testing/fileStoreContract';

const s3 = await startS3Server();
const link = await startLinkProxy({target: {port: s3.port}});
const files = createS3FileStore({...s3.settings, endpoint: `http://127.0.0.1:${link.port}`});
afterAll(() => Promise.all([link.close(), s3.stop()]));
const server = await serverForThisFile({gateways: {files}});

itIsAFileStore(files);

it.each([0, 12_000_000])('carries an attachment of %i bytes there and back', async size => {
  const {ana} = await pairOn(server);
  const content = randomBytes(size);

  const id = await upload(ana, {content});

  expect((await bytesOf(await download(ana, id))).equals(content)).toBe(true);
});

it('refuses an upload while S3 is out of reach, and takes it afterwards', async () => {
  const {ana} = await pairOn(server);
  const content = randomBytes(3_000_000);
  const {uploadUrl} = await announce(ana, {size: content.length});

  link.cut();
  const refused = await put(uploadUrl, content);
  link.restore();
  const retried = await put(uploadUrl, content);

  expect([refused.status, retried.status]).toEqual([503, 200]);
});
