import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({message}: FieldErrorProps): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" weight="regular" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, marginTop: 8},
  message: {flexShrink: 1},
});
