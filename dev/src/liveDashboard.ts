import type {RequestHandler} from 'express';
import type {Server} from 'node:http';
import {createServer} from 'vite';

import {projectPath} from './projectPath';

const DASHBOARD_PATH = '/dashboard/';

/** Serves the dashboard from its source on the server's own port, and reloads it on each edit. */
export async function liveDashboard(httpServer: Server): Promise<RequestHandler> {
  const vite = await createServer({
    root: projectPath('dashboard'),
    logLevel: 'warn',
    server: {middlewareMode: true, ws: {server: httpServer}},
  });
  return (req, res, next) =>
    req.url.startsWith(DASHBOARD_PATH) ? vite.middlewares(req, res, next) : next();
}
