import express, {type RequestHandler} from 'express';

import {MAX_REQUEST_BYTES, MINUTE_MS} from '@earshot/protocol';

/** The server's own limit is hours long, for the sake of uploads. */
const BODY_TIMEOUT_MS = MINUTE_MS;

const parseJson = express.json({limit: MAX_REQUEST_BYTES});

/** Routes on the `open` router name this themselves, since an upload may be a JSON file. */
export const readJson: RequestHandler = (req, res, next) => {
  const timer = setTimeout(() => req.destroy(), BODY_TIMEOUT_MS);
  parseJson(req, res, error => {
    clearTimeout(timer);
    next(error);
  });
};
