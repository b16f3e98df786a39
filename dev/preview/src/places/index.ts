import type {PlacesDevice} from '@earshot/app/src/device/places/types';

import {DrawnMap} from './DrawnMap';

/** On the demo company's quay. */
const POSITION = {lat: 39.2528, lng: -76.5388, accuracyM: 8};

export function createBrowserPlaces(): PlacesDevice {
  const query = new URLSearchParams(location.search);
  return {
    isSwitchedOn: async () => true,
    // `?noPosition` in the address plays a phone deep indoors.
    locate: async () => (query.has('noPosition') ? Promise.reject(new Error('No fix')) : POSITION),
    startTracking: async () => {},
    showTracking: async () => true,
    stopTracking: async () => {},
    onTracked: () => () => {},
    mapsUrlOf: ({lat, lng}) => `geo:${lat},${lng}`,
    // `?noMap` in the address plays an Android build with no Maps key.
    MapView: query.has('noMap') ? null : DrawnMap,
  };
}
