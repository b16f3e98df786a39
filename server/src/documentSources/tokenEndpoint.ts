import * as oauth from 'oauth4webapi';
import {z} from 'zod';

import {SECOND_MS} from '@earshot/protocol';

import type {Services} from '../services';
import {clientSecretOf} from './clientSecret';
import {type SourceRequest, guardedFetch, parseAnswer} from './guardedFetch';
import type {SourceRow} from './models';
import {SignInNeeded, isTemporaryFailure, misconfigured, unreachable} from './refusals';

export interface Tokens {
  accessToken: string;
  refreshToken: string | null;
  expiresAtMs: number | null;
}

/** Read here because the library would check any ID token against an issuer, and we use neither. */
const grantedAnswer = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  token_type: z.string().regex(/^bearer$/i),
  refresh_token: z.string().nullish(),
  expires_in: z.coerce.number().nullish(),
});

/** RFC 6749 calls a spent or revoked grant `invalid_grant`. Nextcloud says `invalid_request`. */
const spentGrantAnswer = z.object({error: z.enum(['invalid_grant', 'invalid_request'])});

/** No redirect is followed, since the grant is in the body and would go along. */
function post(services: Services, request: SourceRequest): Promise<Response> {
  return guardedFetch(
    services,
    {...request, method: 'POST', redirect: 'manual'},
    async response => {
      if (isTemporaryFailure(response.status)) {
        throw unreachable();
      }
      return Response.json(await parseAnswer(response, JSON.parse));
    },
  );
}

export async function requestTokens(
  services: Services,
  source: SourceRow,
  grantType: 'authorization_code' | 'refresh_token',
  grant: Record<string, string>,
): Promise<Tokens> {
  const secret = clientSecretOf(await services.keys.forCompany(source.companyId), source);
  const response = await oauth.genericTokenEndpointRequest(
    {issuer: source.authorizationUrl, token_endpoint: source.tokenUrl},
    {client_id: source.clientId},
    secret ? oauth.ClientSecretBasic(secret) : oauth.None(),
    grantType,
    grant,
    {
      // The address rule decides where plain HTTP is allowed.
      [oauth.allowInsecureRequests]: true,
      [oauth.customFetch]: (url, {headers, body}) =>
        post(services, {url: new URL(url), headers, body}),
    },
  );
  const answer: unknown = await response.json();
  const granted = grantedAnswer.safeParse(answer).data;
  if (!granted) {
    throw spentGrantAnswer.safeParse(answer).success ? new SignInNeeded() : misconfigured();
  }
  return {
    accessToken: granted.access_token,
    // A source that sends no new refresh token means the old one to be used again.
    refreshToken: granted.refresh_token ?? grant.refresh_token ?? null,
    expiresAtMs: granted.expires_in ? services.clock.now() + granted.expires_in * SECOND_MS : null,
  };
}
