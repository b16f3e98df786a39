import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../../components/indicators/Badge';
import {LevelMeter} from '../../../../components/indicators/LevelMeter';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {useAppSelector} from '../../../../redux/hooks';
import type {Playing} from '../../../../redux/talkSlice';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {selectVoiceLine} from '../../../../walkieTalkie/selectors';
import {StatusLines} from './StatusLines';

interface SpeakerStatusProps {
  voice: Playing;
  isShort: boolean;
}

export function SpeakerStatus({voice, isShort}: SpeakerStatusProps): ReactNode {
  const title = useAppSelector(state => selectVoiceLine(state, voice));
  const color = voice.isEmergency ? 'danger' : 'live';
  const borderColor = useColors()[color];
  return (
    <>
      {!isShort && (
        <View style={[styles.ring, {borderColor}]}>
          <PersonAvatar employeeId={voice.speakerId} size={76} />
        </View>
      )}
      {voice.isEmergency && <Badge label="Emergency" tone="danger" icon="warning" />}
      <StatusLines title={title} isShort={isShort} />
      <LevelMeter of="speakerLevel" bars={20} height={28} color={color} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: {borderWidth: 3, borderRadius: RADII.round, marginBottom: 4, padding: 2},
});
