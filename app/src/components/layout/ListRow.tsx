import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {ColorName} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {Tappable, type TappableProps} from '../buttons/Tappable';
import {Text} from '../text/Text';

export interface ListRowProps extends TappableProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** The most lines for the title and for the subtitle, doubled for large text. 0 is any number. */
  lines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row is a button only if it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  lines = 1,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  const maxLines = useIsLargeText() ? 2 * lines : lines;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={maxLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="slate" numberOfLines={maxLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return props.onPress ? (
    <Tappable {...props} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
  },
  texts: {flex: 1},
});
