import {randomUUID} from 'node:crypto';
import {onTestFinished} from 'vitest';

import type {CallUpdate} from '@earshot/protocol';

import {type Person, companyOf} from '../../../testing/company';
import type {TestNode} from '../../../testing/testNode';
import type {TestSocket} from '../../../testing/testSocket';

/** One connected phone of a person's. */
export class Handset {
  constructor(
    readonly person: Person,
    readonly socket: TestSocket,
  ) {}

  /** Returns the call's id. */
  dial(callee: Person): string {
    const callId = randomUUID();
    this.socket.send('call.invite', {callId, calleeId: callee.id});
    return callId;
  }

  async ring(callee: Handset): Promise<string> {
    const callId = this.dial(callee.person);
    await Promise.all([this.reaches('ringing'), callee.socket.next('call.incoming')]);
    return callId;
  }

  async talkTo(callee: Handset): Promise<{callId: string; streamId: number}> {
    const callId = await this.ring(callee);
    callee.socket.send('call.accept', {callId});
    const [{streamId}] = await Promise.all([
      this.reaches('connected'),
      callee.reaches('connected'),
    ]);
    return {callId, streamId: streamId!};
  }

  reaches(state: CallUpdate['state']): Promise<CallUpdate> {
    return this.socket.next('call.state', update => update.state === state);
  }

  async lastState(): Promise<CallUpdate | undefined> {
    return (await this.socket.all('call.state')).at(-1);
  }
}

export async function handsetOf(person: Person, node?: TestNode): Promise<Handset> {
  const socket = await person.connect(node);
  onTestFinished(() => socket.raw.terminate());
  await socket.settle();
  return new Handset(person, socket);
}

/** Colleagues in a new company, each on one phone. */
export async function colleaguesOn(server: TestNode, count: number): Promise<Handset[]> {
  const {people} = await companyOf(server, count);
  return Promise.all(people.map(person => handsetOf(person)));
}
