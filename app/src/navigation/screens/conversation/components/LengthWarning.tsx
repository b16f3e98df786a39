import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  MAX_TEXT_CHARACTERS,
  TEXT_TOO_LONG,
  countCharacters,
  isTextTooLong,
} from '@earshot/protocol';

import {Badge} from '../../../../components/indicators/Badge';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';

const WARNING_CHARACTERS = 200;

interface LengthWarningProps {
  text: string;
}

export function LengthWarning({text}: LengthWarningProps): ReactNode {
  const left = MAX_TEXT_CHARACTERS - countCharacters(text);
  const isTooLong = isTextTooLong(text);
  useAnnouncement(isTooLong ? TEXT_TOO_LONG : null);

  if (isTooLong) {
    const label = left < 0 ? `${TEXT_TOO_LONG}. Remove ${-left}.` : TEXT_TOO_LONG;
    return (
      <View accessible role="alert" style={styles.warning}>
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
