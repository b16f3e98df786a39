import type {ReactNode, Ref} from 'react';
import {Platform, StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {SIZES} from '../../theme/sizes';
import {FONTS, MAX_TEXT_SCALE} from '../../theme/typography';
import {useColors} from '../../theme/useColors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The typing area of every field, in the app's type and colours. It fills the row that holds it. */
export function Input({style, ...props}: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
      placeholderTextColor={colors.slate}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes its cursor from this colour, while Android paints it solid behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.highlight}
      {...props}
      style={[styles.input, {color: colors.ink}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0, minHeight: SIZES.target, fontFamily: FONTS.regular, fontSize: 16},
});
