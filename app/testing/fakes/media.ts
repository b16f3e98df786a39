import type {MediaDevice} from '../../src/device/media/types';

export function createFakeMedia() {
  return {} satisfies MediaDevice;
}
