import express, {type RequestHandler} from 'express';

import {MAX_REQUEST_BYTES} from '@earshot/protocol';

/** Routes on the `open` router name this themselves, since an upload may be a JSON file. */
export const readJson: RequestHandler = express.json({limit: MAX_REQUEST_BYTES});
