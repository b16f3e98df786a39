import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {useColors} from '../../theme/useColors';

const BAR_WIDTH = 3;

interface WaveformProps {
  /** One for each bar, from 0 to 1. */
  levels: readonly number[];
  height: number;
  color: ColorName;
  /** From 0 to 1. The bars beyond it are faint. */
  progress?: number;
  style?: StyleProp<ViewStyle>;
}

export function Waveform({levels, height, color, progress = 1, style}: WaveformProps): ReactNode {
  const colors = useColors();
  const passed = {backgroundColor: colors[color]};
  const ahead = color === 'onFill' ? {...passed, opacity: 0.4} : {backgroundColor: colors.border};
  return (
    <View aria-hidden style={[styles.bars, {height}, style]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {height: level * height},
            index < progress * levels.length ? passed : ahead,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: {width: BAR_WIDTH, flexShrink: 1, minHeight: BAR_WIDTH + 1, borderRadius: BAR_WIDTH},
});
