import {randomUUID} from 'node:crypto';

import type {ClientEventInput, LocationShare} from '@earshot/protocol';

import type {Person} from '../../../testing/company';
import type {Reachable} from '../../../testing/testSocket';

export const QUAY = {lat: 39.2504, lng: -76.5381, accuracyM: 8};

/** Connects a person's phone, and resolves once the server holds its first position. */
export async function startSharing(
  person: Person,
  expiresAt: string | null = null,
  node?: Reachable,
) {
  const socket = await person.connect(node);
  const shareId = randomUUID();

  async function update(changes: Partial<ClientEventInput<'location.update'>> = {}) {
    socket.send('location.update', {...QUAY, expiresAt, shareId, ...changes});
    await socket.settle();
  }

  async function stop() {
    socket.send('location.stop', {shareId});
    await socket.next('location.ended');
  }

  await update();
  return {socket, shareId, update, stop};
}

export async function openMap(person: Person) {
  const socket = await person.connect();
  socket.send('location.watch', {isWatching: true});
  return {socket, ...(await socket.next('location.all'))};
}

export async function seenBy(person: Person): Promise<LocationShare[]> {
  return (await person.get('/locations')).body.locations;
}
