import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {type Time, dayName} from '../../../../format/time';
import {useNow} from '../../../../hooks/useNow';

interface DayLineProps {
  day: Time;
}

export function DayLine({day}: DayLineProps): ReactNode {
  return (
    <Card style={styles.pill}>
      <Text role="heading" variant="caption" weight="semibold" color="slate">
        {dayName(day, useNow(), 'long')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginTop: 14,
    marginBottom: 4,
    paddingHorizontal: 11,
    paddingVertical: 4,
  },
});
