import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useAppSelector} from '../../../../redux/hooks';
import {selectMissed, selectOwnLast} from '../../../../walkieTalkie/selectors';
import {heardBy} from '../words';
import {PlayMissedButton} from './PlayMissedButton';
import {StatusLines} from './StatusLines';

interface ClearStatusProps {
  channelId: string;
  isShort: boolean;
  onReport(transmissionId: string): void;
}

export function ClearStatus({channelId, isShort, onReport}: ClearStatusProps): ReactNode {
  const ownLast = useAppSelector(state => selectOwnLast(state, channelId));
  const hasMissed = useAppSelector(state => selectMissed(state, channelId).length > 0);
  const hasRoom = !(isShort && hasMissed);
  return (
    <>
      <StatusLines title="Channel is clear" isShort={isShort} />
      {ownLast && hasRoom && (
        <Tappable onPress={() => onReport(ownLast.transmissionId)} style={styles.report}>
          <Text variant="secondary" color="slate" centered style={styles.words}>
            {ownLast.heardCount > 0
              ? `Your last message was ${heardBy(ownLast)}`
              : 'Nobody has heard your last message yet'}
          </Text>
          <Icon name="chevron-forward" size={16} color="slate" />
        </Tappable>
      )}
      <PlayMissedButton channelId={channelId} look="soft" />
    </>
  );
}

const styles = StyleSheet.create({
  report: {flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: -10},
  words: {flexShrink: 1},
});
