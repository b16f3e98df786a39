import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../text/Text';
import {Tappable, type TappableProps} from './Tappable';

const LOOKS = {
  solid: {fill: 'ink', text: 'ground'},
  soft: {fill: 'accentTint', text: 'accent'},
  danger: {fill: 'dangerTint', text: 'danger'},
  plain: {fill: null, text: 'ink'},
} satisfies Record<string, {fill: ColorName | null; text: ColorName}>;

interface ButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'solid',
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const {fill, text} = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={busy || disabled}
      style={[styles.button, fill && {backgroundColor: colors[fill]}, style]}>
      {busy && <ActivityIndicator color={colors[text]} />}
      {!busy && icon && <Icon name={icon} size={20} color={text} />}
      <Text variant="button" color={text} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
});
