import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Spinner} from '../../../../components/indicators/Spinner';
import {Text} from '../../../../components/text/Text';
import {SIZES} from '../../../../theme/sizes';
import type {OlderMessagesLoader} from '../useOlderMessages';

interface OlderMessagesProps extends OlderMessagesLoader {
  exist: boolean;
}

/** The top of the list. It has one height in every state, so that the messages under it hold still. */
export function OlderMessages({exist, load, isLoading, error}: OlderMessagesProps): ReactNode {
  return (
    <View style={styles.top}>
      {exist && isLoading && <Spinner label="Loading earlier messages" />}
      {exist && !isLoading && (
        <Tappable onPress={load} style={styles.top}>
          <Text variant="label" color="accent" numberOfLines={1} centered>
            {error ? `${error} · Retry` : 'Show earlier messages'}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {height: SIZES.target, justifyContent: 'center'},
});
