import {randomUUID} from 'node:crypto';

import type {PushDevice} from '@earshot/protocol';

import type {Person} from '../../../testing/company';

/** Returns the token. */
export async function registerIphone(person: Person, fields: Partial<PushDevice> = {}) {
  const device = {platform: 'ios', token: randomUUID(), ...fields};
  await person.post('/me/push-device', device);
  return device.token;
}
