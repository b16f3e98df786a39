import {networkInterfaces} from 'node:os';

import {SetupProblem} from '@earshot/server/src/setupProblem';

/** Who can reach the dev servers. The demo logins need no SMS, so the default is this machine only. */
export interface Reach {
  listenOn: string;
  hostname: string;
}

export const THIS_MACHINE: Reach = {listenOn: '127.0.0.1', hostname: '127.0.0.1'};

export function localNetwork(): Reach {
  const hostname =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find(each => each?.family === 'IPv4' && !each.internal)?.address;
  if (!hostname) {
    throw new SetupProblem("This machine is on no network. Join the phone's Wi-Fi and try again.");
  }
  return {listenOn: '0.0.0.0', hostname};
}
