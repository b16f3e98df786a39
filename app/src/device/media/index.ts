import type {MediaDevice} from './types';

export function createMediaDevice(): MediaDevice {
  return {};
}
