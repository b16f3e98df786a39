import type {MediaDevice} from '@earshot/app/src/device/media/types';

export function createBrowserMedia(): MediaDevice {
  return {};
}
