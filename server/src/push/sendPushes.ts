import {type Message, type PushDevice, type Subject, keyOfSubject} from '@earshot/protocol';

import type {Push, PushRelay} from '../gateways/pushRelay';
import type {Services} from '../services';
import {findDevicesOf, findRecipientDevices} from './pushDevices';

const MAX_PUSHES_PER_POST = 500;

function pushTo({platform, token, hasSound}: PushDevice, subject: Subject): Push {
  const {kind} = subject;
  const isUrgent = kind === 'call' || kind === 'emergency';
  return {platform, token, kind, key: keyOfSubject(subject), hasSound: hasSound || isUrgent};
}

async function post({db}: Services, relay: PushRelay, pushes: Push[]): Promise<void> {
  for (let start = 0; start < pushes.length; start += MAX_PUSHES_PER_POST) {
    const {deadTokens} = await relay.post(pushes.slice(start, start + MAX_PUSHES_PER_POST));
    if (deadTokens.length > 0) {
      await db.PushDevice.destroy({where: {token: deadTokens}});
    }
  }
}

/** Nothing waits for a push, and none is tried twice: the socket and sync cover one that is lost. */
function pushInBackground(services: Services, findPushes: () => Promise<Push[]>): void {
  const {pushRelay, tasks} = services;
  if (pushRelay) {
    const posting = findPushes().then(pushes => post(services, pushRelay, pushes));
    tasks.watch('push', posting);
  }
}

/** Connected phones are pushed too, since a suspended iPhone's socket looks open for a while. */
export function pushToEmployees(services: Services, employeeIds: string[], subject: Subject): void {
  pushInBackground(services, async () => {
    const devices = await findDevicesOf(services, employeeIds);
    return devices.map(device => pushTo(device, subject));
  });
}

export function pushMessages(services: Services, messages: Message[]): void {
  pushInBackground(services, async () => {
    const devices = await findRecipientDevices(services, messages);
    return devices.map(device => pushTo(device, {kind: 'chat', id: device.conversationId}));
  });
}
