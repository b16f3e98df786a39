import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {FONTS, TYPE} from '../../theme/typography';
import {useColors} from '../../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
