import {MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import type {Feature} from '../feature';
import type {Services} from '../services';
import {Audiences} from './audiences';
import {Floors} from './floors';
import {PlayBatch} from './hearings';
import {deleteOldTransmissions} from './history';
import {Participation} from './participation';
import {Recorder} from './recorder';
import {addAdminRoutes, addMemberRoutes} from './routes';

const LIVE_SWEEP_MS = SECOND_MS / 2;
const REPAIR_SWEEP_MS = 2 * SECOND_MS;

export function channelsFeature(services: Services): Feature {
  const recorder = new Recorder(services);
  const floors = new Floors(services, recorder);
  const audiences = new Audiences(services);
  const participation = new Participation(services, floors, audiences);
  const plays = new PlayBatch(services);

  return {
    routes(routers) {
      addMemberRoutes(services, routers);
      addAdminRoutes(services, routers);
    },
    events: {
      'ptt.join': (connection, {channelId}) => participation.join(connection, channelId),
      'ptt.leave': (connection, {channelId}) => participation.leave(connection, channelId),
      'ptt.press': (connection, press) => participation.press(connection, press),
      'ptt.release': (connection, {channelId, waveform}) =>
        floors.release(connection, channelId, waveform),
      'ptt.played': ({caller}, play) => plays.add({...play, employeeId: caller.employeeId}),
    },
    async onDisconnect(connection) {
      audiences.leaveAll(connection);
      await floors.releaseAll(connection);
    },
    sweeps: [
      {name: 'floors', everyMs: LIVE_SWEEP_MS, run: () => floors.sweep()},
      {
        name: 'lost floor releases',
        everyMs: REPAIR_SWEEP_MS,
        run: () => floors.resendLostReleases(),
      },
      {name: 'audiences', everyMs: LIVE_SWEEP_MS, run: () => audiences.sweep()},
      {name: 'plays', everyMs: LIVE_SWEEP_MS, run: () => plays.store()},
      {name: 'unstored transmissions', everyMs: REPAIR_SWEEP_MS, run: () => recorder.retry()},
      {name: 'old transmissions', everyMs: MINUTE_MS, run: () => deleteOldTransmissions(services)},
    ],
  };
}
