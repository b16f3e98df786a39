import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface StepDotsProps {
  /** From 1. */
  step: number;
  count: number;
}

export function StepDots({step, count}: StepDotsProps): ReactNode {
  const backgroundColor = useColors().ink;
  const steps = Array.from({length: count}, (_, index) => index + 1);
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${count}`} style={styles.dots}>
      {steps.map(each => (
        <View
          key={each}
          style={[
            styles.dot,
            {backgroundColor},
            each === step && styles.current,
            each > step && styles.ahead,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: RADII.round},
  current: {width: 28},
  ahead: {opacity: 0.2},
});
