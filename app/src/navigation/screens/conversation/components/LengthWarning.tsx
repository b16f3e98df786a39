import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  MAX_TEXT_CHARACTERS,
  TEXT_TOO_LONG,
  countCharacters,
  isTextTooLong,
} from '@earshot/protocol';

import {Badge} from '../../../../components/indicators/Badge';

const WARNING_CHARACTERS = 200;

interface LengthWarningProps {
  text: string;
}

export function LengthWarning({text}: LengthWarningProps): ReactNode {
  const left = MAX_TEXT_CHARACTERS - countCharacters(text);
  if (isTextTooLong(text)) {
    const label = left < 0 ? `${TEXT_TOO_LONG}. Remove ${-left}.` : TEXT_TOO_LONG;
    return (
      <View accessible role="alert" aria-live="polite" style={styles.warning}>
        <Badge label={label} tone="danger" icon="alert-circle" />
      </View>
    );
  }
  return (
    left <= WARNING_CHARACTERS && (
      <View style={styles.warning}>
        <Badge label={`${left} left`} tone="waiting" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  warning: {alignSelf: 'center', maxWidth: '100%', paddingTop: 6},
});
