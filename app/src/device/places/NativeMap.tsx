import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, type Region as NativeRegion} from 'react-native-maps';

import type {MapProps, Region} from './types';

/** Apple Maps centres a marker by itself, and Google Maps needs telling. */
const CENTRE = {x: 0.5, y: 0.5};

function toNative({lat, lng, latSpan, lngSpan}: Region): NativeRegion {
  return {latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan};
}

function fromNative({latitude, longitude, latitudeDelta, longitudeDelta}: NativeRegion): Region {
  // Android subtracts the west edge from the east, which is negative across the date line.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan};
}

export function NativeMap({target, markers, bottomInset = 0, onMoved}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  // Until then, Android drops a move and crashes on padding.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      map.current?.animateToRegion(toNative(target));
    }
  }, [isReady, target]);

  return (
    <MapView
      ref={map}
      initialRegion={toNative(target)}
      mapPadding={isReady ? {top: 0, right: 0, bottom: bottomInset, left: 0} : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region => onMoved?.(fromNative(region))}
      style={StyleSheet.absoluteFill}>
      {markers.map(({id, lat, lng, label, view, onPress}) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          accessibilityRole="button"
          anchor={CENTRE}
          coordinate={{latitude: lat, longitude: lng}}
          onPress={onPress}>
          {/* Android sizes a marker by its first native child, so that must not be flattened. */}
          <View collapsable={false}>{view}</View>
        </Marker>
      ))}
    </MapView>
  );
}
