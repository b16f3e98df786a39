import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a soft square: what stands for a group, a channel or a kind of attachment. */
export function IconTile({icon, tone = 'accent', size = SIZES.avatar}: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.32, backgroundColor},
      ]}>
      <Icon name={icon} size={size * 0.48} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
