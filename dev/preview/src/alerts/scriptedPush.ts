import {Inbox} from '@earshot/app/src/device/alerts/inbox';
import type {PushToken, SystemPush} from '@earshot/app/src/device/alerts/types';
import type {Subject} from '@earshot/protocol';

/** Stands in for Apple and the operator's relay: it emits the pushes that it is told to. */
export class ScriptedPush implements SystemPush {
  readonly received = new Inbox<Subject>();

  constructor(public token: PushToken | null) {}

  async readToken(): Promise<PushToken | null> {
    return this.token;
  }

  /** Resolves once the app would let the phone go back to sleep. */
  async play(...script: Subject[]): Promise<void> {
    await Promise.all(script.map(subject => this.received.put(subject)));
  }
}
