import type {PlacesDevice} from '@earshot/app/src/device/places/types';

export function createBrowserPlaces(): PlacesDevice {
  return {};
}
