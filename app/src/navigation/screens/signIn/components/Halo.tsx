import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const SHARE_OF_SCREEN_HEIGHT = 0.26;

interface HaloProps {
  icon: IconName;
}

export function Halo({icon}: HaloProps): ReactNode {
  const backgroundColor = useColors().ground;
  const size = useWindowDimensions().height * SHARE_OF_SCREEN_HEIGHT;
  return (
    <View style={[styles.halo, {width: size, height: size, padding: size * 0.14}]}>
      <View style={[StyleSheet.absoluteFill, styles.ring, {backgroundColor}]} />
      <View style={[styles.disc, {backgroundColor}]}>
        <Icon name={icon} size={size * 0.32} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {marginBottom: 16},
  ring: {borderRadius: RADII.round, opacity: 0.5},
  disc: {flex: 1, borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center'},
});
