import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {Icon} from '../../../../components/icons/Icon';
import {Waveform} from '../../../../components/indicators/Waveform';
import {Text} from '../../../../components/text/Text';
import {stopwatch} from '../../../../format/time';
import type {VoiceNoteProgress} from '../../../../media/voiceNote';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const LIVE_BARS = 24;

interface RecordingBarProps {
  progress: VoiceNoteProgress;
  isHeld: boolean;
  onCancel(): void;
}

/** Covers the composer while a voice note is being made. */
export function RecordingBar({progress, isHeld, onCancel}: RecordingBarProps): ReactNode {
  const {elapsedMs, levels, isCutOff} = progress;
  const latest = Array.from({length: LIVE_BARS}, (_, bar) => levels.at(bar - LIVE_BARS) ?? 0);
  return (
    <View style={[StyleSheet.absoluteFill, styles.bar, {backgroundColor: useColors().card}]}>
      <IconButton
        icon="trash-outline"
        label="Discard voice note"
        color="slate"
        onPress={onCancel}
      />
      <View
        accessible
        role="timer"
        aria-label={isCutOff ? 'Recording stopped' : 'Recording'}
        style={styles.row}>
        <Icon
          name={isCutOff ? 'stop' : 'ellipse'}
          size={12}
          color={isCutOff ? 'slate' : 'danger'}
        />
        <Text weight="semibold" compact style={styles.time}>
          {stopwatch(elapsedMs)}
        </Text>
      </View>
      {isHeld ? (
        <View style={[styles.row, styles.hint]}>
          <Icon name="chevron-back" size={16} color="slate" />
          <Text variant="secondary" color="slate" compact numberOfLines={1} style={styles.hintText}>
            Slide to cancel
          </Text>
        </View>
      ) : (
        <Waveform
          levels={latest}
          height={26}
          color={isCutOff ? 'slate' : 'accent'}
          style={styles.levels}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingRight: 64, borderRadius: RADII.card},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  time: {fontVariant: ['tabular-nums']},
  hint: {flex: 1, justifyContent: 'flex-end'},
  hintText: {flexShrink: 1},
  levels: {flex: 1, marginLeft: 14},
});
