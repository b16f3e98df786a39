import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {jobAndTeam} from '@earshot/protocol';

import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {selectEmployee} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import {CallButton} from './components/CallButton';
import {CallPage} from './components/CallPage';

interface IncomingCallScreenProps {
  peerId: string;
}

export function IncomingCallScreen({peerId}: IncomingCallScreenProps): ReactNode {
  const {calls} = useSession();
  const attempt = useAttempt();
  const caller = useAppSelector(state => selectEmployee(state, peerId));
  const job = caller ? jobAndTeam(caller) : '';

  return (
    <CallPage
      peerId={peerId}
      isRinging
      controls={
        <>
          <CallButton label="Decline" icon="call" look="hangUp" onPress={calls.hangUp} />
          <CallButton
            label="Accept"
            icon="call"
            look="pickUp"
            onPress={() => attempt(calls.accept())}
          />
        </>
      }>
      <View style={styles.details}>
        {job !== '' && (
          <Text color="onFill" centered>
            {job}
          </Text>
        )}
        <View style={styles.kind}>
          <Icon name="call" size={16} color="onFill" />
          <Text color="onFill">Earshot voice call</Text>
        </View>
      </View>
    </CallPage>
  );
}

const styles = StyleSheet.create({
  details: {alignItems: 'center', gap: 14, opacity: 0.82},
  kind: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
