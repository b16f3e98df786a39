import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {WAVEFORM_BARS} from '@earshot/protocol';

import {Waveform} from '../../../../components/indicators/Waveform';
import {stopwatch} from '../../../../format/time';
import {SIZES} from '../../../../theme/sizes';
import type {ShownTrack} from '../useTrack';

const FLAT = Array<number>(WAVEFORM_BARS).fill(0);
const DRAG_STARTS_AT = 8;
const SCREEN_READER_STEP = 0.1;

interface SeekBarProps {
  track: ShownTrack;
  waveform?: number[];
  isOwn: boolean;
}

export function SeekBar({track, waveform = FLAT, isOwn}: SeekBarProps): ReactNode {
  const {durationMs} = track;
  const positionMs = track.positionMs ?? 0;
  const played = durationMs > 0 ? positionMs / durationMs : 0;
  const [width, setWidth] = useState(1);
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const seek = (share: number): void => track.play(Math.min(Math.max(share, 0), 1) * durationMs);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_STARTS_AT, DRAG_STARTS_AT])
    .onUpdate(({x}) => setDraggedTo(x / width))
    .onEnd(({x}) => seek(x / width))
    .onFinalize(() => setDraggedTo(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x}) => seek(x / width));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuetext={`${stopwatch(positionMs)} of ${stopwatch(durationMs)}`}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          seek(played + (actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP))
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}>
        <Waveform
          levels={waveform.map(bar => bar / 100)}
          height={26}
          color={isOwn ? 'onFill' : 'accent'}
          progress={draggedTo ?? played}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1, minHeight: SIZES.target, justifyContent: 'center'},
});
