import cookieParser from 'cookie-parser';
import express, {type Express, type RequestHandler, Router} from 'express';

import type {Feature, Routers} from '../feature';
import {notFound} from '../refusal';
import type {Services} from '../services';
import {requireAdmin, requireSession} from './access';
import {answerErrors} from './answerErrors';
import {dashboardSite} from './dashboardSite';
import {observeRequests} from './observeRequests';
import {readJson} from './readJson';
import {securityHeaders} from './securityHeaders';

const keepOutOfCaches: RequestHandler = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};

export function createRouters(features: Feature[]): Routers {
  const routers = {open: Router(), signedIn: Router(), admin: Router()};
  features.forEach(feature => feature.routes?.(routers));
  return routers;
}

export function createApp(services: Services, features: Feature[]): Express {
  const {db, log, settings} = services;
  const routers = createRouters(features);
  const app = express().set('trust proxy', settings.trustedProxies).set('etag', false);

  app.use(observeRequests(services));
  app.use(securityHeaders(), dashboardSite(settings.dashboardDir), keepOutOfCaches);
  app.get('/health', async (_req, res) => {
    await db.sequelize.authenticate();
    res.json({status: 'ok'});
  });
  app.use(routers.open);
  app.use(cookieParser(), requireSession(services), readJson, routers.signedIn);
  app.use('/admin', requireAdmin, routers.admin);
  app.use((_req, _res, next) => next(notFound('page')));
  app.use(answerErrors(log));
  return app;
}
