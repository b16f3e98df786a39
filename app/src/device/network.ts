import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';

import type {Network} from './types';

export function createNetwork(serverUrl: string): Network {
  // Left alone, NetInfo probes a public host. The socket already tells whether our server answers.
  NetInfo.configure({reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, type}) =>
        listener({isConnected: isConnected !== false, isWifi: type === NetInfoStateType.wifi}),
      ),
  };
}
