import express, {Router} from 'express';
import path from 'node:path';

/** The built dashboard: one page for every address below /dashboard, and its hashed assets. */
export function dashboardSite(dashboardDir: string): Router {
  const assets = express.static(path.join(dashboardDir, 'assets'), {
    immutable: true,
    maxAge: '1y',
    fallthrough: false,
  });
  return Router()
    .get('/', (_req, res) => res.redirect('/dashboard/'))
    .use('/dashboard/assets', assets)
    .use('/dashboard', express.static(dashboardDir))
    .get('/dashboard/{*page}', (_req, res) => res.sendFile('index.html', {root: dashboardDir}));
}
