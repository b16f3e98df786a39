import {setTimeout as sleep} from 'node:timers/promises';
import {Op} from 'sequelize';

import type {Services} from '../services';
import {type Account, type Credential, readCredential, rowOf, sealTokens} from './credentials';
import {ANSWER_TIMEOUT_MS} from './guardedFetch';
import {SignInNeeded, unreachable} from './refusals';
import {requestTokens} from './tokenEndpoint';

const REFRESH_LEASE_MS = 2 * ANSWER_TIMEOUT_MS;
const LEASE_POLL_MS = 200;

/** A lease and not a row lock, so that a slow source holds no database connection. */
async function takeLease(
  {db, clock}: Services,
  account: Account,
  {sealedTokens}: Credential,
): Promise<boolean> {
  const isFree = {
    [Op.or]: [{refreshingUntil: null}, {refreshingUntil: {[Op.lte]: new Date(clock.now())}}],
  };
  const [taken] = await db.SourceCredential.update(
    {refreshingUntil: new Date(clock.now() + REFRESH_LEASE_MS)},
    {where: {...rowOf(account), sealedTokens, ...isFree}},
  );
  return taken > 0;
}

/** Writes only over the tokens that it started from, so a sign-out meanwhile stands. */
async function refresh(
  services: Services,
  account: Account,
  {refreshToken, sealedTokens}: Credential,
): Promise<string> {
  const {SourceCredential} = services.db;
  const where = {...rowOf(account), sealedTokens};
  try {
    if (!refreshToken) {
      throw new SignInNeeded();
    }
    const tokens = await requestTokens(services, account.source, 'refresh_token', {
      refresh_token: refreshToken,
    });
    const renewed = await sealTokens(services, account, tokens);
    await SourceCredential.update({sealedTokens: renewed, refreshingUntil: null}, {where});
    return tokens.accessToken;
  } catch (error) {
    if (error instanceof SignInNeeded) {
      await SourceCredential.destroy({where});
    } else {
      await SourceCredential.update({refreshingUntil: null}, {where});
    }
    throw error;
  }
}

/** A refresh token may work once only, so one request spends it and the others wait for the result. */
async function renew(services: Services, account: Account, stale: Credential): Promise<string> {
  for (let waitedMs = 0; waitedMs < ANSWER_TIMEOUT_MS; waitedMs += LEASE_POLL_MS) {
    if (await takeLease(services, account, stale)) {
      return refresh(services, account, stale);
    }
    const current = await readCredential(services, account);
    if (!current.sealedTokens.equals(stale.sealedTokens)) {
      return current.accessToken;
    }
    await sleep(LEASE_POLL_MS);
  }
  throw unreachable();
}

/** Renews the token at most once: when its time is up, or when the source refuses it. */
export async function withAccessToken<T>(
  services: Services,
  account: Account,
  ask: (accessToken: string) => Promise<T>,
): Promise<T> {
  const credential = await readCredential(services, account);
  const {accessToken, expiresAtMs} = credential;
  if (expiresAtMs === null || services.clock.now() < expiresAtMs) {
    try {
      return await ask(accessToken);
    } catch (error) {
      if (!(error instanceof SignInNeeded)) {
        throw error;
      }
    }
  }
  return ask(await renew(services, account, credential));
}
