import {MINUTE_MS} from '@earshot/protocol';
import {authenticate, startSession} from '@earshot/server/src/auth/sessions';
import {updateLocation} from '@earshot/server/src/locations/shareLocation';
import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';
import type {DemoPerson} from './staff';

const SHARERS: {person: DemoPerson; lat: number; lng: number; minutesAgo: number}[] = [
  {person: 'marek', lat: 39.2545, lng: -76.5368, minutesAgo: 0},
  {person: 'priya', lat: 39.2532, lng: -76.5415, minutesAgo: 4},
  {person: 'tom', lat: 39.2492, lng: -76.5408, minutesAgo: 42},
  {person: 'sofia', lat: 39.2553, lng: -76.5401, minutesAgo: 1},
  {person: 'henrik', lat: 39.25532, lng: -76.54005, minutesAgo: 1},
];

export async function seedLocations(services: Services, crew: DemoCrew): Promise<void> {
  for (const {person, minutesAgo, ...point} of SHARERS) {
    // A share belongs to a phone that is signed in.
    const phone = {employeeId: crew[person].employeeId, deviceName: 'Work phone'};
    const caller = await authenticate(services, await startSession(services, phone));
    const then = services.clock.now() - minutesAgo * MINUTE_MS;
    await updateLocation({...services, clock: {now: () => then}}, caller, {...point, accuracyM: 8});
  }
}
