import {callWindow} from './callWindow';
import {Inbox} from './inbox';
import {startNotifee} from './notifee';
import {createSystemPush} from './systemPush';
import type {AlertsDevice, Press} from './types';

export function createAlertsDevice(): AlertsDevice {
  const presses = new Inbox<Press>();
  return {...startNotifee(presses), presses, push: createSystemPush(presses), callWindow};
}
