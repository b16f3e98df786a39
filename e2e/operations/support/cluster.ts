import {afterAll} from 'vitest';

import {startLinkProxy} from '@earshot/dev/src/network/linkProxy';
import {startS3Server} from '@earshot/dev/src/s3/s3Server';

import {startInstallation} from './installation';
import {startRedisServer} from './redisServer';
import type {Variables} from './serverProcess';

async function linkToPostgres(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? url.hostname;
  const port = Number(url.port || 5432);
  if (!/^(\/|localhost$|127\.0\.0\.1$)/.test(host)) {
    throw new Error('These tests need a PostgreSQL on this machine.');
  }
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {port};
  const link = await startLinkProxy({target});
  url.host = `127.0.0.1:${link.port}`;
  url.searchParams.delete('host');
  return {...link, url: url.href};
}

/** PostgreSQL, Redis and S3 for any number of nodes, each behind a link that a test can break. */
export async function clusterForThisFile(more: Variables = {}) {
  const installation = await startInstallation({SIGN_UPS_PER_ADDRESS_PER_DAY: '100', ...more});
  const [redis, s3] = await Promise.all([startRedisServer(), startS3Server()]);
  const links = {
    PostgreSQL: await linkToPostgres(installation.env.DATABASE_URL),
    Redis: await startLinkProxy({target: {port: redis.port}}),
    S3: await startLinkProxy({target: {port: s3.port}}),
  };
  afterAll(async () => {
    await Promise.all(Object.values(links).map(link => link.close()));
    await Promise.all([installation.remove(), s3.stop(), redis.stop()]);
  });

  const startNode = () =>
    installation.startNode({
      DATABASE_URL: links.PostgreSQL.url,
      REDIS_URL: `redis://127.0.0.1:${links.Redis.port}`,
      S3_ENDPOINT: `http://127.0.0.1:${links.S3.port}`,
      S3_BUCKET: s3.settings.bucket,
      S3_ACCESS_KEY_ID: s3.settings.accessKeyId,
      S3_SECRET_ACCESS_KEY: s3.settings.secretAccessKey,
    });
  return {...installation, links, redis, startNode};
}
