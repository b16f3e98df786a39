import type {PushDevice} from '@earshot/protocol';

import type {Http} from './http';

export async function savePushDevice(http: Http, device: PushDevice): Promise<void> {
  await http.post('/me/push-device', device);
}
