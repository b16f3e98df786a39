import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';

export function DeactivatedNotice(): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="slate" centered>
        This colleague is no longer on Earshot. You can still read your messages.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: 12, marginBottom: 10, padding: 14},
});
