import {BackHandler, DeviceEventEmitter, Linking} from 'react-native';

import type {CallWindow} from './types';

// These three are also in plugins/CallActivity.kt.
export const CALL_ACTIVITY = 'app.earshot.call.CallActivity';
export const CALL_COMPONENT = 'call';
export const IN_FRONT_EVENT = 'callWindowInFront';

let isInFront = false;

DeviceEventEmitter.addListener(IN_FRONT_EVENT, (value: boolean) => {
  isInFront = value;
});

export const callWindow: CallWindow = {
  isInFront: () => isInFront,
  subscribe(listener) {
    const subscription = DeviceEventEmitter.addListener(IN_FRONT_EVENT, listener);
    return () => subscription.remove();
  },
  // Despite its name, this only sends Back to the activity that is in front.
  close: () => BackHandler.exitApp(),
  leaveForApp: () => Linking.openURL('earshot://'),
};
