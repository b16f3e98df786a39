import type {PlacesDevice} from './types';

export function createPlacesDevice(): PlacesDevice {
  return {};
}
