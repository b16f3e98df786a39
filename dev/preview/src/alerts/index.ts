import {Inbox} from '@earshot/app/src/device/alerts/inbox';
import type {AlertsDevice, Press} from '@earshot/app/src/device/alerts/types';

import {ScriptedPush} from './scriptedPush';
import {createBrowserTray} from './tray';

export function createBrowserAlerts(): AlertsDevice {
  const presses = new Inbox<Press>();
  const push = new ScriptedPush({platform: 'ios', token: 'preview'});
  // For the browser's console: pushes.play({kind: 'chat', id: '…'})
  Object.assign(globalThis, {pushes: push});

  return {
    tray: createBrowserTray(presses),
    presses,
    push,
    service: {async run() {}, async stop() {}},
    callWindow: {
      isInFront: () => false,
      subscribe: () => () => {},
      close() {},
      async leaveForApp() {},
    },
  };
}
