import {EventEmitter, once} from 'node:events';

import {ScriptedPush} from '@earshot/preview/src/alerts/scriptedPush';
import {type Subject, keyOfSubject} from '@earshot/protocol';

import {Inbox} from '../../src/device/alerts/inbox';
import type {
  AlertsDevice,
  CallWindow,
  Duty,
  ForegroundService,
  Notice,
  Press,
  Tray,
} from '../../src/device/alerts/types';
import {FakeForeground} from './foreground';

class FakeTray implements Tray {
  badge = 0;
  private readonly byKey = new Map<string, Notice>();
  private readonly changes = new EventEmitter();

  get notices(): Notice[] {
    return [...this.byKey.values()];
  }

  async show(notice: Notice) {
    this.byKey.set(keyOfSubject(notice.subject), notice);
    this.changes.emit('change');
  }

  async cancel(subject: Subject) {
    this.byKey.delete(keyOfSubject(subject));
    this.changes.emit('change');
  }

  cancelAll = async () => this.byKey.clear();
  list = async () => this.notices.map(notice => notice.subject);
  setBadge = async (count: number) => void (this.badge = count);

  /** Returns the notices once they meet the condition. */
  async until(condition: (notices: Notice[]) => unknown): Promise<Notice[]> {
    while (!condition(this.notices)) {
      await once(this.changes, 'change');
    }
    return this.notices;
  }
}

class FakeService implements ForegroundService {
  duty: Duty | null = null;
  run = async (duty: Duty) => void (this.duty = duty);
  stop = async () => void (this.duty = null);
}

class FakeCallWindow extends FakeForeground implements CallWindow {
  hasAskedToUnlock = false;
  override subscribe = (listener: (isInFront: boolean) => void) => super.subscribe(listener);
  close = () => this.set(false);
  leaveForApp = async () => void (this.hasAskedToUnlock = true);
}

export function createFakeAlerts() {
  const callWindow = new FakeCallWindow();
  callWindow.close();
  return {
    tray: new FakeTray(),
    presses: new Inbox<Press>(),
    service: new FakeService(),
    push: new ScriptedPush(null),
    callWindow,
  } satisfies AlertsDevice;
}
