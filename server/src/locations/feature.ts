import {SECOND_MS, idField} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {sweepLocations} from './forgetLocations';
import {MapWatchers} from './mapWatchers';
import {readLastSharedAt, readLocations} from './readLocations';
import {stopSharing, updateLocation} from './shareLocation';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;

export function locationsFeature(services: Services): Feature {
  const watchers = new MapWatchers(services);

  return {
    routes({signedIn}) {
      signedIn.get('/locations', async (_req, res) => {
        res.json({locations: await readLocations(services, callerOf(res).companyId)});
      });

      signedIn.get('/employees/:id/last-shared', async (req, res) => {
        const employeeId = idField.parse(req.params.id);
        res.json({lastSharedAt: await readLastSharedAt(services, callerOf(res), employeeId)});
      });
    },
    events: {
      async 'location.update'(connection, update) {
        if (!(await updateLocation(services, connection.caller, update))) {
          connection.send({type: 'location.ended', data: {shareId: update.shareId}});
        }
      },
      async 'location.stop'(connection, {shareId}) {
        await stopSharing(services, connection.caller, shareId);
        connection.send({type: 'location.ended', data: {shareId}});
      },
      'location.watch': (connection, {isWatching}) =>
        isWatching ? watchers.add(connection) : watchers.remove(connection),
    },
    sweeps: [{name: 'locations', everyMs: SWEEP_INTERVAL_MS, run: () => sweepLocations(services)}],
  };
}
