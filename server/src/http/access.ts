import type {Request, RequestHandler, Response} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';

import type {Caller} from '../auth/caller';
import {authenticate} from '../auth/sessions';
import {Refusal, slowDown} from '../refusal';
import type {Services} from '../services';

export const SESSION_COOKIE = 'earshot_session';

/** Who made a request on the `signedIn` or the `admin` router. */
export function callerOf(res: Response): Caller {
  return res.locals.caller;
}

function tokenOf(req: Request, publicUrl: string): string {
  const bearer = req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (bearer) {
    return bearer;
  }
  const cookie: unknown = req.cookies[SESSION_COOKIE];
  if (typeof cookie !== 'string') {
    throw new Refusal(401, 'signed_out', 'Sign in to continue');
  }
  const origin = req.get('Origin');
  if (origin !== undefined && origin !== publicUrl && origin !== `${req.protocol}://${req.host}`) {
    throw new Refusal(403, 'cross_site', 'This request came from another site');
  }
  return cookie;
}

export function requireSession(services: Services): RequestHandler {
  const {publicUrl, rates} = services.settings;
  const requests = new RateLimiterMemory({points: rates.requestsPerMinute, duration: 60});
  return async (req, res, next) => {
    const caller = await authenticate(services, tokenOf(req, publicUrl));
    await requests.consume(caller.employeeId).catch(() => {
      throw slowDown('Too many requests. Try again in a minute.');
    });
    res.locals.caller = caller;
    next();
  };
}

export const requireAdmin: RequestHandler = (_req, res, next) => {
  if (callerOf(res).role !== 'admin') {
    throw new Refusal(403, 'not_admin', 'Only an administrator can do this');
  }
  next();
};
