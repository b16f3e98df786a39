import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {FieldError} from '../../../../components/input/FieldError';
import {RADII, SIZES} from '../../../../theme/sizes';
import {FONTS} from '../../../../theme/typography';
import {useColors} from '../../../../theme/useColors';
import {RoundButton} from './RoundButton';

interface CaptionBarProps {
  caption: string;
  onChange(caption: string): void;
  error: string | null;
  isBusy: boolean;
  onSend(): void;
}

export function CaptionBar({caption, onChange, error, isBusy, onSend}: CaptionBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.foot}>
      <FieldError message={error} />
      <View style={[styles.bar, {backgroundColor: colors.card}]}>
        <TextInput
          aria-label="Caption"
          placeholder="Add a caption"
          placeholderTextColor={colors.slate}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          multiline
          readOnly={isBusy}
          value={caption}
          onChangeText={onChange}
          style={[styles.input, {color: colors.ink}]}
        />
        <RoundButton label="Send" icon="send" disabled={isBusy} onPress={() => onSend()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {gap: 8, padding: 12, paddingTop: 6},
  bar: {flexDirection: 'row', alignItems: 'flex-end', padding: 4, borderRadius: RADII.card},
  input: {
    flex: 1,
    minHeight: SIZES.target,
    maxHeight: 132,
    padding: 13,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
