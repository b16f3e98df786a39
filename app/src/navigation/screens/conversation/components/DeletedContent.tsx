import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {DELETED} from '../../../../format/messages';

export function DeletedContent(): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={DELETED.icon} size={16} color="slate" />
      <Text variant="secondary" color="slate" style={styles.text}>
        {DELETED.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
});
