import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {Icon, type IconName} from '../icons/Icon';
import {Tappable, type TappableProps} from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
