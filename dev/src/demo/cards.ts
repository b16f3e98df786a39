import type {Instant} from '@earshot/protocol';
import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';
import {at, chatBetween, chatNamed, post} from './post';

function nextMorning(services: Services, time: string): Instant {
  return new Date(at(services, time, -1).clock.now()).toISOString();
}

export async function seedCards(services: Services, crew: DemoCrew): Promise<void> {
  const {ana, lena, omar, priya, tom} = crew;

  await post(at(services, '09:02'), priya, await chatNamed(services, priya, 'Quay 4 day shift'), {
    kind: 'meeting',
    payload: {
      title: 'Safety briefing',
      startsAt: nextMorning(services, '07:30'),
      endsAt: nextMorning(services, '08:00'),
      place: 'Canteen, gate 2',
    },
  });
  await post(at(services, '08:22'), ana, await chatBetween(services, ana, tom), {
    kind: 'location',
    payload: {lat: 39.2508, lng: -76.5375, accuracyM: 6},
  });
  await post(at(services, '10:40', 4), omar, await chatBetween(services, omar, ana), {
    kind: 'contact',
    payload: {
      name: 'Ingrid Vos',
      company: 'Northline Shipping',
      phones: ['+1 202 555 0175'],
      email: 'ingrid@northline.example',
    },
  });
  await post(at(services, '15:20', 1), lena, await chatBetween(services, lena, ana), {
    kind: 'link',
    body: 'Worth five minutes before the check.',
    payload: {
      url: 'https://safety.example.org/guides/harness-inspection',
      title: 'How to inspect a fall-arrest harness',
    },
  });
}
