import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {FONTS, MAX_FONT_SIZE, MAX_TEXT_SCALE, TYPE} from '../../theme/typography';
import {useColors} from '../../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  centered?: boolean;
  /** Grows less with the phone's text size: for bars and tags, which must leave room for content. */
  compact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  centered,
  compact,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const maxScale = compact ? MAX_TEXT_SCALE.compact : MAX_TEXT_SCALE.content;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxScale, MAX_FONT_SIZE / TYPE[variant].fontSize)}
      {...props}
      style={[
        TYPE[variant],
        {color: colors[color]},
        weight && {fontFamily: FONTS[weight]},
        centered ? styles.centered : styles.left,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  // A right-to-left name stays beside its avatar.
  left: {textAlign: 'left'},
});
