import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/text/Text';
import {fileSize} from '../../../../format/fileSize';
import {stopwatch} from '../../../../format/time';
import type {MediaContentProps} from '../useMessageFile';
import {useTrack} from '../useTrack';
import {PlayButton} from './PlayButton';
import {SeekBar} from './SeekBar';
import {ShareFileButton} from './ShareFileButton';

/** A voice note, or an audio file under its name. */
export function SoundContent({message, isOwn}: MediaContentProps): ReactNode {
  const {fileName, sizeBytes, waveform} = message.payload;
  const isVoiceNote = message.kind === 'voice_note';
  const track = useTrack(message);
  const {file, positionMs, durationMs} = track;
  const quiet = isOwn ? 'onFill' : 'slate';
  return (
    <>
      {!isVoiceNote && (
        <View style={styles.row}>
          <Text
            variant="secondary"
            weight="semibold"
            color={isOwn ? 'onFill' : 'ink'}
            numberOfLines={2}
            style={styles.name}>
            {fileName}
          </Text>
          <ShareFileButton file={file} fileName={fileName} color={quiet} />
        </View>
      )}
      <View style={styles.row}>
        <PlayButton track={track} name={isVoiceNote ? 'voice note' : fileName} isOwn={isOwn} />
        <SeekBar track={track} waveform={waveform} isOwn={isOwn} />
        <Text variant="caption" color={quiet} style={styles.time}>
          {durationMs > 0 ? stopwatch(positionMs ?? durationMs) : fileSize(sizeBytes)}
        </Text>
      </View>
      {file.news && (
        <Text variant="caption" color={quiet}>
          {file.news}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
});
