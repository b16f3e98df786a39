import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../../components/layout/Card';

export function SkeletonBubbles(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      <Card style={styles.long} />
      <Card style={styles.own} />
      <Card style={styles.short} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'flex-end', gap: 8, padding: 12, opacity: 0.6},
  long: {width: '70%', height: 76},
  own: {width: '55%', height: 54, alignSelf: 'flex-end'},
  short: {width: '40%', height: 54},
});
