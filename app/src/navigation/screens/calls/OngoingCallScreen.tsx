import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {LiveCall} from '../../../calls/callMachine';
import {useCallStatus} from '../../../calls/useCallStatus';
import {IconButton} from '../../../components/buttons/IconButton';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../contexts/SessionContext';
import {selectIsMuted, selectIsOnLoudspeaker} from '../../../redux/callSlice';
import {useAppSelector} from '../../../redux/hooks';
import {CallButton} from './components/CallButton';
import {CallNotices} from './components/CallNotices';
import {CallPage} from './components/CallPage';
import {PeerVoice} from './components/PeerVoice';

interface OngoingCallScreenProps {
  call: LiveCall;
}

export function OngoingCallScreen({call}: OngoingCallScreenProps): ReactNode {
  const {calls} = useSession();
  const {words, isReconnecting} = useCallStatus(call);
  const isMuted = useAppSelector(selectIsMuted);
  const isOnLoudspeaker = useAppSelector(selectIsOnLoudspeaker);

  return (
    <CallPage
      peerId={call.peerId}
      isRinging={call.phase === 'ringing'}
      corner={
        <IconButton
          icon="chevron-down"
          label="Minimise call"
          color="onFill"
          onPress={calls.minimise}
        />
      }
      controls={
        <>
          <CallButton
            label={isMuted ? 'Unmute' : 'Mute'}
            icon={isMuted ? 'mic-off' : 'mic'}
            look={isMuted ? 'on' : 'plain'}
            onPress={() => calls.setMuted(!isMuted)}
          />
          <CallButton
            role="switch"
            label="Speaker"
            icon="volume-high"
            look={isOnLoudspeaker ? 'on' : 'plain'}
            onPress={() => calls.setLoudspeaker(!isOnLoudspeaker)}
          />
          <CallButton label="End" icon="call" look="hangUp" onPress={calls.hangUp} />
        </>
      }>
      <Text variant="sheetTitle" weight="regular" color="onFill" centered style={styles.status}>
        {words}
      </Text>
      {call.phase === 'connected' && !isReconnecting && (
        <>
          <PeerVoice isAudible={call.peer.microphone === 'on'} />
          <CallNotices call={call} />
        </>
      )}
    </CallPage>
  );
}

const styles = StyleSheet.create({
  status: {fontVariant: ['tabular-nums']},
});
