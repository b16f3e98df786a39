import {cursorQuery} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {directoryPage} from './directoryPage';
import {syncPage} from './syncPage';

export function syncFeature(services: Services): Feature {
  return {
    routes({signedIn}) {
      signedIn.get('/sync', async (req, res) => {
        const {cursor} = cursorQuery.parse(req.query);
        res.json(await syncPage(services, callerOf(res), cursor));
      });
      signedIn.get('/directory', async (req, res) => {
        const {cursor} = cursorQuery.parse(req.query);
        res.json(await directoryPage(services, callerOf(res), cursor));
      });
    },
  };
}
