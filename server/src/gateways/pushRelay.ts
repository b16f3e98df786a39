import type {PushDevice, Subject} from '@earshot/protocol';

/** All that leaves the server for one push: ids, and never text or names. */
export interface Push extends PushDevice {
  kind: Subject['kind'];
  key: string;
}

export interface PushRelay {
  post(pushes: Push[]): Promise<{deadTokens: string[]}>;
}
