import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {EndedCall} from '../../../calls/callMachine';
import {OUTCOME_WORDS} from '../../../calls/outcomes';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../contexts/SessionContext';
import {stopwatch} from '../../../format/time';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAttempt} from '../../../hooks/useAttempt';
import {useOpenDirectChat} from '../directory/useOpenDirectChat';
import {CallButton} from './components/CallButton';
import {CallPage} from './components/CallPage';

interface EndedCallScreenProps {
  call: EndedCall;
}

export function EndedCallScreen({
  call: {peerId, outcome, lastedMs},
}: EndedCallScreenProps): ReactNode {
  const {calls} = useSession();
  const attempt = useAttempt();
  const openDirectChat = useOpenDirectChat();
  const {title, advice} = OUTCOME_WORDS[outcome];
  useAnnouncement(title);

  function openChat(): void {
    openDirectChat(peerId);
    calls.minimise();
  }

  // Close takes the place of End, so a thumb that is a moment late does not call again.
  return (
    <CallPage
      peerId={peerId}
      controls={
        <>
          {outcome !== 'unavailable' && (
            <>
              <CallButton label="Message" icon="chatbubble" onPress={openChat} />
              <CallButton
                label="Call again"
                icon="call"
                look="pickUp"
                onPress={() => attempt(calls.place(peerId))}
              />
            </>
          )}
          <CallButton label="Close" icon="close" onPress={calls.minimise} />
        </>
      }>
      <Text
        role="alert"

        variant="sheetTitle"
        weight="regular"
        color="onFill"
        centered>
        {title}
      </Text>
      {lastedMs !== null && (
        <Text color="onFill" centered style={styles.detail}>
          {stopwatch(lastedMs)}
        </Text>
      )}
      {advice && (
        <Text color="onFill" centered style={styles.detail}>
          {advice}
        </Text>
      )}
    </CallPage>
  );
}

const styles = StyleSheet.create({
  detail: {opacity: 0.82},
});
