import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Text} from '../text/Text';
import {Tappable} from './Tappable';

interface SegmentsProps<T> {
  options: readonly {value: T; label: string}[];
  value: T;
  onChange(value: T): void;
}

/** A row of pills, one of which is chosen. */
export function Segments<T>({options, value, onChange}: SegmentsProps<T>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[styles.pill, {backgroundColor: isChosen ? colors.ink : colors.slateTint}]}>
              <Text variant="label" color={isChosen ? 'ground' : 'ink'} compact>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  target: {justifyContent: 'center'},
  pill: {
    minHeight: SIZES.pill,
    borderRadius: RADII.round,
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
});
