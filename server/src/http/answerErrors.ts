import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';

import type {ErrorResponse} from '@earshot/protocol';

import {Refusal, notFound, refusalFor} from '../refusal';

/** Express and its parsers mark the faults of a request with a 4xx `status`. */
function refusalOfRequest(error: Error & {status?: number}): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  switch (error.status) {
    case 400:
    case 415:
      return new Refusal(error.status, 'malformed', 'The request could not be read');
    case 404:
      return notFound('page');
    case 413:
      return new Refusal(413, 'too_large', 'The request is too large');
    default:
      return refusalFor(error);
  }
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, req, res, _next) => {
    const refusal = refusalOfRequest(error);
    if (refusal.status >= 500) {
      // The route's pattern, since its URL may carry a signature.
      log.error({err: error, method: req.method, route: req.route?.path}, 'A request failed');
    }
    if (res.headersSent) {
      res.destroy();
      return;
    }
    res.status(refusal.status).json({error: refusal.body} satisfies ErrorResponse);
  };
}
