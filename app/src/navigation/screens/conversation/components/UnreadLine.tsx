import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/text/Text';
import {useColors} from '../../../../theme/useColors';

export function UnreadLine(): ReactNode {
  const rule = <View style={[styles.rule, {backgroundColor: useColors().accent}]} />;
  return (
    <View style={styles.line}>
      {rule}
      <Text role="heading" variant="caption" weight="semibold" color="accent">
        New messages
      </Text>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, paddingBottom: 4},
  rule: {flex: 1, height: 1, opacity: 0.35},
});
