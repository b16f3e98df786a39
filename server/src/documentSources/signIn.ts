import {calculatePKCECodeChallenge, generateRandomCodeVerifier} from 'oauth4webapi';

import {MINUTE_MS} from '@earshot/protocol';

import {seal, unseal} from '../encryption/cipher';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {type Account, saveCredential} from './credentials';
import {misconfigured} from './refusals';
import {requestTokens} from './tokenEndpoint';
import {withQuery} from './withQuery';

export const CALLBACK_PATH = '/document-sources/callback';
export const SIGN_IN_LIFETIME_MS = 15 * MINUTE_MS;

/** Travels sealed as OAuth's `state`, and opens only for the employee and source that it began with. */
interface StartedSignIn {
  verifier: string;
  expiresAtMs: number;
}

const expired = (): Refusal =>
  new Refusal(400, 'sign_in_expired', 'That sign-in has expired. Try again.');

function contextOf({source, employeeId}: Account): string {
  return `source-sign-in:${source.id}:${source.revision}:${employeeId}`;
}

function openState(key: Buffer, account: Account, state: string): StartedSignIn {
  try {
    return JSON.parse(unseal(key, contextOf(account), Buffer.from(state, 'base64url')).toString());
  } catch {
    // It was forged, or begun by someone else, or before the source changed.
    throw expired();
  }
}

export function redirectUriOf({settings}: Services): string {
  return settings.publicUrl + CALLBACK_PATH;
}

/** Returns the page for the browser sheet to open. */
export async function startSignIn(services: Services, account: Account): Promise<string> {
  const {source} = account;
  const key = await services.keys.forCompany(source.companyId);
  const started: StartedSignIn = {
    verifier: generateRandomCodeVerifier(),
    expiresAtMs: services.clock.now() + SIGN_IN_LIFETIME_MS,
  };
  return withQuery(source.authorizationUrl, {
    response_type: 'code',
    client_id: source.clientId,
    redirect_uri: redirectUriOf(services),
    scope: source.scope || undefined,
    state: seal(key, contextOf(account), JSON.stringify(started)).toString('base64url'),
    code_challenge: await calculatePKCECodeChallenge(started.verifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Returns false if the employee declined on the source's own page. */
export async function finishSignIn(
  services: Services,
  account: Account,
  returnedUrl: string,
): Promise<boolean> {
  const answer = new URL(returnedUrl).searchParams;
  if (answer.get('error') === 'access_denied') {
    return false;
  }
  const key = await services.keys.forCompany(account.source.companyId);
  const started = openState(key, account, answer.get('state') ?? '');
  if (services.clock.now() >= started.expiresAtMs) {
    throw expired();
  }
  const code = answer.get('code');
  if (!code) {
    throw misconfigured();
  }
  const tokens = await requestTokens(services, account.source, 'authorization_code', {
    code,
    code_verifier: started.verifier,
    redirect_uri: redirectUriOf(services),
  });
  await saveCredential(services, account, tokens);
  return true;
}
