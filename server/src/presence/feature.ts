import {MINUTE_MS} from '@earshot/protocol';

import type {Feature} from '../feature';
import type {Services} from '../services';
import {PRESENCE_LEASE_MS, Roster} from './roster';
import {Watchers} from './watchers';

const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

export function presenceFeature(services: Services): Feature {
  const {hub, tasks} = services;
  const watchers = new Watchers(services);
  const announce = hub.defineSignal<string>('presence', (companyId, employeeId) =>
    tasks.watch('presence', watchers.tellOf(companyId, employeeId)),
  );
  const roster = new Roster(services, people =>
    people.forEach(({companyId, employeeId}) => announce(companyId, employeeId)),
  );

  return {
    // Not awaited: a failure here is mended by the next sweep, and need not cost the socket.
    onConnect: connection => tasks.watch('presence', roster.update(connection.caller)),
    onDisconnect(connection) {
      watchers.forget(connection);
      return roster.update(connection.caller);
    },
    events: {
      'presence.watch': (connection, {employeeIds}) => watchers.watch(connection, employeeIds),
    },
    sweeps: [
      {name: 'presence', everyMs: PRESENCE_LEASE_MS / 3, run: () => roster.sweep()},
      {name: 'last seen', everyMs: LAST_SEEN_PRECISION_MS, run: () => roster.markConnectedSeen()},
    ],
  };
}
