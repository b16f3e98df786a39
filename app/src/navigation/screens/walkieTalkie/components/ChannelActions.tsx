import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useAppSelector} from '../../../../redux/hooks';
import {openChannelChanged, selectOpenChannel, selectReplayId} from '../../../../redux/talkSlice';
import {selectLastToReplay} from '../../../../walkieTalkie/selectors';
import {EmergencyButton} from './EmergencyButton';
import {RoundAction} from './RoundAction';

interface ChannelActionsProps {
  channelId: string;
}

export function ChannelActions({channelId}: ChannelActionsProps): ReactNode {
  const navigation = useNavigation();
  const {store, walkieTalkie} = useSession();
  const attempt = useAttempt();
  const last = useAppSelector(state => selectLastToReplay(state, channelId));
  const isReplaying = useAppSelector(selectReplayId) !== null;
  const isLoud = useAppSelector(selectOpenChannel)?.isOnLoudspeaker ?? true;

  return (
    <View style={styles.row}>
      {isReplaying ? (
        <RoundAction label="Stop replay" icon="stop" onPress={walkieTalkie.stopReplay} />
      ) : (
        <RoundAction
          label="Replay last"
          icon="refresh-outline"
          disabled={!last}
          onPress={() => last && attempt(walkieTalkie.replay([last]))}
        />
      )}
      <RoundAction
        label="History"
        icon="time-outline"
        onPress={() => navigation.navigate('ChannelHistory', {channelId})}
      />
      <RoundAction
        role="switch"
        aria-label="Speaker"
        aria-checked={isLoud}
        label={isLoud ? 'Speaker' : 'Earpiece'}
        icon={isLoud ? 'volume-high-outline' : 'ear-outline'}
        onPress={() => store.dispatch(openChannelChanged({channelId, isOnLoudspeaker: !isLoud}))}
      />
      <EmergencyButton channelId={channelId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'stretch', paddingHorizontal: 8},
});
