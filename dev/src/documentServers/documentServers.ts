import {Router} from 'express';

import type {SourceKind, SourceSettings} from '@earshot/protocol';

import {cmisServer} from './cmisServer';
import type {Files} from './files';
import {CLIENT, OAuthServer} from './oauthServer';
import {webdavServer} from './webdavServer';

export const STAND_INS_PATH = '/stand-ins';
const NAMES = {webdav: 'Company drive', cmis: 'Records library'};

/** A cloud drive, a content management system, and the sign-in that they share. */
export function documentServers(
  files: Record<SourceKind, Files>,
  oauth = new OAuthServer(),
): Router {
  return Router()
    .use(`${STAND_INS_PATH}/oauth`, oauth.routes())
    .use(`${STAND_INS_PATH}/webdav`, oauth.requireToken, webdavServer(files.webdav))
    .use(`${STAND_INS_PATH}/cmis`, oauth.requireToken, cmisServer(files.cmis));
}

export function standInAddresses(
  origin: string,
  kind: SourceKind,
): Pick<SourceSettings, 'address' | 'authorizationUrl' | 'tokenUrl'> {
  const base = origin + STAND_INS_PATH;
  return {
    address: `${base}/${kind}`,
    authorizationUrl: `${base}/oauth/authorize`,
    tokenUrl: `${base}/oauth/token`,
  };
}

/** What an administrator would enter for one of them. */
export function standInSettings(origin: string, kind: SourceKind): SourceSettings {
  return {name: NAMES[kind], kind, scope: '', ...CLIENT, ...standInAddresses(origin, kind)};
}
