import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Text} from '../text/Text';
import {FieldError} from './FieldError';
import {Input, type InputProps} from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  /** Stands before the box, such as a country picker. */
  before?: ReactNode;
  /** Stands inside the box, at its end. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  before,
  accessory,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const calmBorder = isFocused ? colors.accent : colors.border;
  return (
    <View>
      <Text aria-hidden variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.row}>
        {before}
        <View
          style={[
            styles.box,
            {backgroundColor: colors.card, borderColor: error ? colors.danger : calmBorder},
          ]}>
          <Input
            aria-label={label}

            {...props}
            onFocus={event => {
              setIsFocused(true);
              props.onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              props.onBlur?.(event);
            }}
            style={[styles.input, style]}
          />
          {accessory}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {marginBottom: 6},
  row: {flexDirection: 'row', gap: 8},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  input: {minHeight: SIZES.control - 2, padding: 14},
});
