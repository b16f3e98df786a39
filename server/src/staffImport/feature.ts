import express, {type Request, type RequestHandler, type Response} from 'express';

import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  type StaffPreview,
  staffFileQuery,
  staffImportRequest,
} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {confirmImport} from './confirmImport';
import {exportEmployees, exportRowsToFix} from './exportCsv';
import {previewImport} from './previewImport';

const readBytes = express.raw({type: () => true, limit: MAX_IMPORT_BYTES});

const readFile: RequestHandler = (req, res, next) =>
  readBytes(req, res, error =>
    next(error?.status === 413 ? new Refusal(413, 'too_large', IMPORT_TOO_LARGE) : error),
  );

export function staffImportFeature(services: Services): Feature {
  function preview(req: Request, res: Response): Promise<StaffPreview> {
    const bytes = Buffer.isBuffer(req.body) ? req.body : Buffer.alloc(0);
    return previewImport(services, callerOf(res), bytes, staffFileQuery.parse(req.query));
  }

  return {
    routes({admin}) {
      admin.post('/employees/import/preview', readFile, async (req, res) => {
        res.json(await preview(req, res));
      });
      admin.post('/employees/import/problems', readFile, async (req, res) => {
        const csv = await exportRowsToFix(await preview(req, res));
        res.attachment('rows-to-fix.csv').send(csv);
      });
      admin.post('/employees/import', async (req, res) => {
        const {rows} = staffImportRequest.parse(req.body);
        res.json(await confirmImport(services, callerOf(res), rows));
      });
      admin.get('/employees/export', async (_req, res) => {
        const csv = await exportEmployees(services, callerOf(res));
        res.attachment('employees.csv').send(csv);
      });
    },
  };
}
