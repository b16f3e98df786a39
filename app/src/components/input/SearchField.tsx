import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, SIZES} from '../../theme/sizes';
import {MAX_TEXT_SCALE} from '../../theme/typography';
import {useColors} from '../../theme/useColors';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../icons/Icon';
import {Input} from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({placeholder, value, onChange}: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.box, {backgroundColor: colors.surface}]}>
      <Icon name="search" size={19} color="slate" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}

        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="slate"
          iconSize={20}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    marginHorizontal: SIZES.gutter,
    marginBottom: 8,
    paddingLeft: 14,
  },
  input: {paddingHorizontal: 8},
});
