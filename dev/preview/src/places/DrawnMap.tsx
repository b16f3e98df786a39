import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {Pressable, StyleSheet, View, useColorScheme} from 'react-native';

import type {MapProps} from '@earshot/app/src/device/places/types';
import {offsetOnScreen} from '@earshot/app/src/location/regions';

const PAINTS = {
  light: {land: '#EEF0E8', water: '#C9E2F5', road: '#FFFFFF'},
  dark: {land: '#262A30', water: '#16293B', road: '#3B414B'},
};

/** The same harbour wherever it is pointed, with each marker in its true place on top. */
export function DrawnMap({target, markers, bottomInset = 0, onMoved}: MapProps): ReactNode {
  const {land, water, road} = PAINTS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [size, setSize] = useState({width: 1, height: 1});
  const width = Math.max(size.width, 1);
  const height = Math.max(size.height - bottomInset, 1);

  const shown = useMemo(() => {
    const latPerLng = (height / width) * Math.cos((target.lat * Math.PI) / 180);
    const lngSpan = Math.max(target.lngSpan, target.latSpan / latPerLng);
    return {...target, lngSpan, latSpan: lngSpan * latPerLng};
  }, [target, width, height]);
  useEffect(() => onMoved?.(shown), [onMoved, shown]);

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.map]}>
      <svg viewBox="0 0 390 660" preserveAspectRatio="xMidYMid slice" width="100%" height="100%">
        <rect width="390" height="660" fill={land} />
        <path
          d="M250 0h140v660H122l36-240 84 2 14-55-80-22 25-120 70 20 14-55-66-20z"
          fill={water}
        />
        <path d="M150 0 35 660M0 130l215 48M0 330l160 38" stroke={road} strokeWidth="10" />
      </svg>
      {markers.map(marker => {
        const {x, y} = offsetOnScreen(marker, shown, width);
        return (
          <View key={marker.id} style={[styles.point, {left: width / 2 + x, top: height / 2 + y}]}>
            <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
              {marker.view}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
  point: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
