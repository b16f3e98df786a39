import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({message}: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" weight="regular" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 8},
  message: {flexShrink: 1},
});
