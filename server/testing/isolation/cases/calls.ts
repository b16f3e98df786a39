import {randomUUID} from 'node:crypto';

import {handsetOf} from '../../../src/calls/testing/callers';
import {type IsolationCases, type Scene, expectEventNotFound} from '../scene';

async function ringingCall({ana, ben}: Scene): Promise<string> {
  return (await handsetOf(ana)).ring(await handsetOf(ben));
}

function onTheirCall(type: 'call.accept' | 'call.decline' | 'call.end' | 'call.check') {
  return async (scene: Scene) =>
    expectEventNotFound(scene.outsiders, type, {callId: await ringingCall(scene)});
}

export const cases: IsolationCases = {
  async 'call.invite'(scene) {
    const calleeId = scene.ben.id;
    await expectEventNotFound([scene.stranger], 'call.invite', {callId: randomUUID(), calleeId});
    const callId = await ringingCall(scene);
    await expectEventNotFound(scene.outsiders, 'call.invite', {callId, calleeId});
  },
  'call.accept': onTheirCall('call.accept'),
  'call.decline': onTheirCall('call.decline'),
  'call.end': onTheirCall('call.end'),
  'call.check': onTheirCall('call.check'),
  async 'call.microphone'(scene) {
    const callId = await ringingCall(scene);
    await expectEventNotFound(scene.outsiders, 'call.microphone', {callId, microphone: 'muted'});
  },
};
