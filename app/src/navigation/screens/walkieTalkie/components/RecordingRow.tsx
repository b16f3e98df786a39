import {type ComponentProps, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SECOND_MS, type Transmission, WAVEFORM_BARS} from '@earshot/protocol';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {Waveform} from '../../../../components/indicators/Waveform';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {stopwatch} from '../../../../format/time';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPlaying, selectReplayId} from '../../../../redux/talkSlice';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {useMeter} from '../../../../walkieTalkie/useMeter';

/** For a speaker who was cut off before their phone could send the waveform. */
const EVEN_WAVEFORM = Array<number>(WAVEFORM_BARS).fill(30);

interface RecordingRowProps {
  transmission: Transmission;
  name: string;
  isMissed: boolean;
}

export function RecordingRow({transmission, name, isMissed}: RecordingRowProps): ReactNode {
  const {transmissionId, durationMs, waveform} = transmission;
  const {walkieTalkie} = useSession();
  const attempt = useAttempt();
  const isReplaying = useAppSelector(state => selectReplayId(state) === transmissionId);
  const levels = (waveform.length > 0 ? waveform : EVEN_WAVEFORM).map(bar => bar / 100);
  const bars = {levels, height: 26, style: styles.waveform};

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={`${isReplaying ? 'Stop' : 'Play'} ${name}`}
        onPress={
          isReplaying ? walkieTalkie.stopReplay : () => attempt(walkieTalkie.replay([transmission]))
        }
        style={styles.target}>
        <View style={[styles.disc, {backgroundColor: useColors().ink}]}>
          <Icon name={isReplaying ? 'stop' : 'play'} size={18} color="ground" />
        </View>
      </Tappable>
      {isReplaying ? (
        <MovingWaveform {...bars} color="accent" durationMs={durationMs} />
      ) : (
        <Waveform {...bars} color={isMissed ? 'accent' : 'border'} />
      )}
      <Text variant="caption" color="slate" style={styles.duration}>
        {stopwatch(Math.max(durationMs, SECOND_MS))}
      </Text>
    </View>
  );
}

interface MovingWaveformProps extends ComponentProps<typeof Waveform> {
  durationMs: number;
}

function MovingWaveform({durationMs, ...props}: MovingWaveformProps): ReactNode {
  const [playedMs, setPlayedMs] = useState(0);
  const isGivingWay = useAppSelector(state => selectPlaying(state)?.isLive);
  useMeter('playedMs', ms => {
    if (!isGivingWay) {
      setPlayedMs(ms);
    }
  });
  return <Waveform {...props} progress={playedMs / durationMs} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  target: {justifyContent: 'center'},
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waveform: {flex: 1},
  duration: {marginLeft: 12, fontVariant: ['tabular-nums']},
});
