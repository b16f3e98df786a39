import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Badge} from '../../../../components/indicators/Badge';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {ChatMessage} from '../../../../messenger/types';

interface SendFailureProps {
  message: ChatMessage;
}

export function SendFailure({message}: SendFailureProps): ReactNode {
  const {messenger} = useSession();
  const attempt = useAttempt();
  return (
    <View style={styles.row}>
      <View accessible role="alert" style={styles.words}>
        <Text variant="caption" weight="semibold" style={styles.right}>
          Not sent
        </Text>
        <Text variant="caption" color="slate" style={styles.right}>
          {message.failure}
        </Text>
      </View>
      <Tappable onPress={() => attempt(messenger.retry(message.id))} style={styles.retry}>
        <Badge label="Retry" icon="refresh" tone="danger" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 48, paddingRight: 12},
  words: {flex: 1, paddingVertical: 4},
  right: {textAlign: 'right'},
  retry: {justifyContent: 'center'},
});
