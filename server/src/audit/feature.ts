import {auditQuery} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {readAudit} from './readAudit';

export function auditFeature(services: Services): Feature {
  return {
    routes({admin}) {
      admin.get('/audit', async (req, res) => {
        res.json(await readAudit(services, callerOf(res), auditQuery.parse(req.query).before));
      });
    },
  };
}
