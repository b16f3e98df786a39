import {HOUR_MS, pushDeviceRequest} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {registerPushDevice, sweepPushDevices} from './pushDevices';

export function pushFeature(services: Services): Feature {
  return {
    routes({signedIn}) {
      signedIn.post('/me/push-device', async (req, res) => {
        await registerPushDevice(services, callerOf(res), pushDeviceRequest.parse(req.body));
        res.sendStatus(204);
      });
    },
    sweeps: [{name: 'push devices', everyMs: HOUR_MS, run: () => sweepPushDevices(services)}],
  };
}
