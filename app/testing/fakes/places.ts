import type {PlacesDevice} from '../../src/device/places/types';

export function createFakePlaces() {
  return {} satisfies PlacesDevice;
}
