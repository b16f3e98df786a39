import type {RequestHandler} from 'express';

import type {Services} from '../services';

/** Times and logs each request by its route's pattern. Its URL may carry a signature or a search. */
export function observeRequests({log, metrics}: Services): RequestHandler {
  return (req, res, next) => {
    const stopTimer = metrics.requestSeconds.startTimer();
    res.on('finish', () => {
      const route = req.route ? req.baseUrl + req.route.path : 'other';
      const request = {method: req.method, route: route.toLowerCase(), status: res.statusCode};
      log.debug({...request, seconds: stopTimer(request)}, 'Answered a request');
    });
    next();
  };
}
