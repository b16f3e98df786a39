import type {PlacesDevice} from '@earshot/app/src/device/places/types';

import {DrawnMap} from './DrawnMap';

/** On the demo company's quay. */
const POSITION = {lat: 39.2528, lng: -76.5388, accuracyM: 8};

export function createBrowserPlaces(): PlacesDevice {
  return {
    isSwitchedOn: async () => true,
    locate: async () => POSITION,
    startTracking: async () => {},
    stopTracking: async () => {},
    onTracked: () => () => {},
    mapsUrlOf: ({lat, lng}) => `geo:${lat},${lng}`,
    // `?noMap` in the address plays an Android build with no Maps key.
    MapView: new URLSearchParams(location.search).has('noMap') ? null : DrawnMap,
  };
}
