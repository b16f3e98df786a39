import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Transmission} from '@earshot/protocol';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Badge} from '../../../../components/indicators/Badge';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {timeOfDay} from '../../../../format/time';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {selectMissed} from '../../../../walkieTalkie/selectors';
import {heardBy} from '../words';
import {RecordingRow} from './RecordingRow';

interface TransmissionCardProps {
  transmission: Transmission;
  onReport(): void;
}

export function TransmissionCard({transmission, onReport}: TransmissionCardProps): ReactNode {
  const {channelId, transmissionId, speakerId, isEmergency} = transmission;
  const isOwn = useSession().employeeId === speakerId;
  const name = useAppSelector(state => (isOwn ? 'You' : selectEmployeeName(state, speakerId)));
  const isMissed = useAppSelector(state =>
    selectMissed(state, channelId).some(each => each.transmissionId === transmissionId),
  );
  const time = timeOfDay(transmission.startedAt);

  return (
    <Card style={styles.card}>
      <Tappable accessibilityHint="Shows who heard it" onPress={onReport} style={styles.heading}>
        <PersonAvatar employeeId={speakerId} size={40} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="button" numberOfLines={2} style={styles.texts}>
              {name}
            </Text>
            {isEmergency && <Badge label="Emergency" tone="danger" />}
            {isMissed && !isEmergency && <Badge label="Missed" />}
          </View>
          <Text variant="caption" color="slate">
            {time} · {heardBy(transmission)}
            {!transmission.hasRecording && ' · no recording'}
          </Text>
        </View>
      </Tappable>
      {transmission.hasRecording && (
        <RecordingRow transmission={transmission} name={`${name}, ${time}`} isMissed={isMissed} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 10, paddingHorizontal: 14, paddingVertical: 10},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  nameLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {flex: 1},
});
