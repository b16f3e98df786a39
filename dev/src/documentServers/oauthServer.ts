import express, {type Request, type RequestHandler, Router} from 'express';
import {createHash, randomUUID} from 'node:crypto';

import {withQuery} from '@earshot/server/src/documentSources/withQuery';

import {consentPage} from './consentPage';

export const CLIENT = {clientId: 'earshot', clientSecret: 'StandInSecret'};
const TOKEN_LIFETIME_SECONDS = 3600;

/** OAuth 2's code flow with PKCE. As at Nextcloud, a refresh token works once. */
export class OAuthServer {
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  private readonly codes = new Map<string, {challenge: string; redirectUri: string}>();

  readonly requireToken: RequestHandler = (req, res, next) => {
    if (this.accessTokens.has(req.get('Authorization')?.replace('Bearer ', '') ?? '')) {
      next();
    } else {
      res.set('WWW-Authenticate', 'Bearer error="invalid_token"').sendStatus(401);
    }
  };

  routes(): Router {
    return Router()
      .get('/authorize', (req, res) => {
        const code = randomUUID();
        const redirectUri = String(req.query.redirect_uri);
        const state = String(req.query.state);
        this.codes.set(code, {challenge: String(req.query.code_challenge), redirectUri});
        res.send(
          consentPage(
            withQuery(redirectUri, {code, state}),
            withQuery(redirectUri, {error: 'access_denied', state}),
          ),
        );
      })
      .post('/token', express.urlencoded(), (req, res) => {
        const client = btoa(`${CLIENT.clientId}:${CLIENT.clientSecret}`);
        if (req.get('Authorization') !== `Basic ${client}`) {
          res.status(401).json({error: 'invalid_client'});
        } else if (this.spendGrant(req)) {
          res.json(this.issueTokens());
        } else {
          res.status(400).json({error: 'invalid_grant'});
        }
      });
  }

  private spendGrant({body}: Request): boolean {
    if (body.grant_type === 'refresh_token') {
      return this.refreshTokens.delete(body.refresh_token);
    }
    const issued = this.codes.get(body.code);
    this.codes.delete(body.code);
    const challenge = createHash('sha256').update(String(body.code_verifier)).digest('base64url');
    return issued?.challenge === challenge && issued.redirectUri === body.redirect_uri;
  }

  private issueTokens(): object {
    const tokens = {access_token: randomUUID(), refresh_token: randomUUID()};
    this.accessTokens.add(tokens.access_token);
    this.refreshTokens.add(tokens.refresh_token);
    return {...tokens, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS};
  }
}
