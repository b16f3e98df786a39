import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {TextField, type TextFieldProps} from '../../../../components/input/TextField';
import {Text} from '../../../../components/text/Text';
import {callingCodeOf, flagOf} from '../../../../signIn/countries';
import {type TypedNumber, formatTypedNumber} from '../../../../signIn/typedNumber';
import {RADII} from '../../../../theme/sizes';
import {MAX_TEXT_SCALE} from '../../../../theme/typography';
import {useColors} from '../../../../theme/useColors';

interface PhoneFieldProps extends Pick<TextFieldProps, 'error' | 'onSubmitEditing' | 'ref'> {
  value: TypedNumber;
  onChange(value: TypedNumber): void;
  onPickCountry(): void;
}

export function PhoneField({value, onChange, onPickCountry, ...props}: PhoneFieldProps): ReactNode {
  const colors = useColors();
  const callingCode = callingCodeOf(value.country);
  return (
    <TextField
      {...props}
      label="Mobile number"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
      inputMode="tel"
      autoComplete="tel"
      value={value.number}
      onChangeText={typed => onChange(formatTypedNumber(typed, value.country))}
      before={
        <Tappable
          aria-label={`Country, ${callingCode}`}
          onPress={onPickCountry}
          style={[styles.country, {backgroundColor: colors.card, borderColor: colors.border}]}>
          <Text compact>
            {flagOf(value.country)} {callingCode}
          </Text>
          <Icon name="chevron-down" size={16} color="slate" />
        </Tappable>
      }
    />
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.input,
    paddingHorizontal: 13,
  },
});
