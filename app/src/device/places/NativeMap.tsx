import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {
  Marker,
  type MapMarker as NativeMarker,
  type Region as NativeRegion,
} from 'react-native-maps';

import {clock} from '../clock';
import type {MapMarker, MapProps, Region} from './types';

/** Apple Maps centres a marker by itself, and Google Maps needs telling. */
const CENTRE = {x: 0.5, y: 0.5};
/** Time for a photo to load from the disk and fade in. */
const REDRAW_AFTER_MS = 600;

function toNative({lat, lng, latSpan, lngSpan}: Region): NativeRegion {
  return {latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan};
}

function fromNative({latitude, longitude, latitudeDelta, longitudeDelta}: NativeRegion): Region {
  // Android subtracts the west edge from the east, which is negative across the date line.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan};
}

function DrawnMarker({lat, lng, label, view, onPress}: MapMarker): ReactNode {
  const marker = useRef<NativeMarker>(null);

  // Android shows a picture of the view, and takes no new one when only a colour or a photo changes.
  useEffect(() => clock.after(REDRAW_AFTER_MS, () => marker.current?.redraw()), [view]);

  return (
    <Marker
      ref={marker}
      accessibilityLabel={label}
      accessibilityRole="button"
      anchor={CENTRE}
      coordinate={{latitude: lat, longitude: lng}}
      onPress={onPress}>
      {/* Android sizes a marker by its first native child, so that must not be flattened. */}
      <View collapsable={false}>{view}</View>
    </Marker>
  );
}

export function NativeMap({target, markers, bottomInset = 0, onMoved}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  // Until then, Android has no map to move or to pad.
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
      {markers.map(marker => (
        <DrawnMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
