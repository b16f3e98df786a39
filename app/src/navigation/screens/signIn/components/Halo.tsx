import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const SHARE_OF_SCREEN_HEIGHT = 0.26;
const SHARE_BESIDE_LARGE_TEXT = 0.14;

interface HaloProps {
  icon: IconName;
}

export function Halo({icon}: HaloProps): ReactNode {
  const backgroundColor = useColors().card;
  const share = useIsLargeText() ? SHARE_BESIDE_LARGE_TEXT : SHARE_OF_SCREEN_HEIGHT;
  const size = useWindowDimensions().height * share;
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
