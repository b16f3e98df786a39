import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {Text} from '../../../../components/text/Text';
import {useColors} from '../../../../theme/useColors';

interface ViewerNoticeProps {
  text: string;
  isBusy?: boolean;
  onRetry?(): void;
}

/** Stands in the viewer where the photo or video would be. */
export function ViewerNotice({text, isBusy, onRetry}: ViewerNoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.notice}>
      {isBusy && <ActivityIndicator size="large" color={colors.onFill} />}
      <Text color="onFill" centered>
        {text}
      </Text>
      {onRetry && <Button label="Retry" look="soft" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 18, padding: 40},
});
