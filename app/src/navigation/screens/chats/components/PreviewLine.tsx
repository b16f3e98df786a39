import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import type {ColorName} from '../../../../theme/colors';

interface PreviewLineProps {
  tick?: ReactNode;
  author?: string;
  authorColor?: ColorName;
  icon?: IconName | null;
  text: string;
  color?: ColorName;
}

export function PreviewLine({
  tick,
  author,
  authorColor = 'slate',
  icon,
  text,
  color = 'slate',
}: PreviewLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {tick}
      {author !== undefined && (
        <Text variant="secondary" color={authorColor} numberOfLines={1} style={styles.author}>
          {/* The left-to-right mark keeps the colon between a right-to-left name and the text. */}
          {`\u200E${author}:`}
        </Text>
      )}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
  author: {flexShrink: 0, maxWidth: '45%'},
  text: {flexShrink: 1},
});
