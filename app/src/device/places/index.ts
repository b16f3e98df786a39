import Constants from 'expo-constants';
import {hasServicesEnabledAsync} from 'expo-location';
import {Platform} from 'react-native';

import {NativeMap} from './NativeMap';
import {tracking} from './tracking';
import type {PlacesDevice} from './types';

export function createPlacesDevice(): PlacesDevice {
  const isIos = Platform.OS === 'ios';
  return {
    ...tracking,
    isSwitchedOn: hasServicesEnabledAsync,
    mapsUrlOf: ({lat, lng}) =>
      isIos ? `https://maps.apple.com/?ll=${lat},${lng}&q=Location` : `geo:0,0?q=${lat},${lng}`,
    // Google Maps crashes if it is mounted without a key.
    MapView: isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey ? NativeMap : null,
  };
}
