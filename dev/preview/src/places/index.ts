import type {PlacesDevice} from '@earshot/app/src/device/places/types';

import {DrawnMap} from './DrawnMap';

/** On the demo company's quay. */
const POSITION = {lat: 39.2512, lng: -76.5346, accuracyM: 8};

export function createBrowserPlaces(): PlacesDevice {
  return {
    isSwitchedOn: async () => true,
    locate: async () => POSITION,
    startTracking: async () => {},
    stopTracking: async () => {},
    onTracked: () => () => {},
    mapsUrlOf: ({lat, lng}) => `geo:${lat},${lng}`,
    MapView: DrawnMap,
  };
}
