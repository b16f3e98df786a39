import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import type {ColorName} from '../../theme/colors';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../icons/Icon';
import {Tappable, type TappableProps} from './Tappable';

const SIZE = 44;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export interface DiscColors {
  fill?: ColorName;
  color?: ColorName;
}

export const ON_PICTURE: DiscColors = {fill: 'callBottom', color: 'onFill'};

export function inBubble(isOwn: boolean): DiscColors {
  return isOwn ? {fill: 'onFill', color: 'accentFill'} : {fill: 'ink', color: 'ground'};
}

interface DiscProps extends DiscColors {
  icon: IconName;
  /** From 0 to 1, drawn as a ring. */
  progress?: number;
}

export function Disc({
  icon,
  progress,
  fill = 'accentFill',
  color = 'onFill',
}: DiscProps): ReactNode {
  const colors = useColors();
  const ring = {cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, stroke: colors[color], strokeWidth: 3};
  return (
    <View style={[styles.centred, styles.disc, {backgroundColor: colors[fill]}]}>
      {progress !== undefined && (
        <Svg width={SIZE} height={SIZE} fill="none" style={styles.ring}>
          <Circle {...ring} opacity={0.25} />
          <Circle {...ring} strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]} />
        </Svg>
      )}
      <Icon name={icon} size={21} color={color} />
    </View>
  );
}

interface RoundButtonProps extends DiscProps, TappableProps {
  label: string;
}

export function RoundButton(props: RoundButtonProps): ReactNode {
  const {label, icon, progress, fill, color, style, ...tappable} = props;
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.centred, style]}>
      <Disc icon={icon} progress={progress} fill={fill} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
  disc: {width: SIZE, height: SIZE, borderRadius: RADII.round, pointerEvents: 'none'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
