import type {CookieOptions, Response} from 'express';

import {SESSION_COOKIE} from '../http/access';
import type {Services} from '../services';
import {SESSION_IDLE_LIMIT_MS} from './sessions';

export const DASHBOARD_DEVICE_NAME = 'Dashboard';

function cookieOptions({settings}: Services): CookieOptions {
  return {httpOnly: true, sameSite: 'strict', secure: settings.publicUrl.startsWith('https:')};
}

export function setSessionCookie(services: Services, res: Response, token: string): void {
  res.cookie(SESSION_COOKIE, token, {...cookieOptions(services), maxAge: SESSION_IDLE_LIMIT_MS});
}

export function clearSessionCookie(services: Services, res: Response): void {
  res.clearCookie(SESSION_COOKIE, cookieOptions(services));
}
