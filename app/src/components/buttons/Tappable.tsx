import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {SIZES} from '../../theme/sizes';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a gloved thumb, and it shows that it is pressed. */
export function Tappable({style, ...props}: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: SIZES.target, minWidth: SIZES.target},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
