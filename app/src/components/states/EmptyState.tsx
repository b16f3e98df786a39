import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {Tone} from '../../theme/colors';
import {Button} from '../buttons/Button';
import type {IconName} from '../icons/Icon';
import {IconTile} from '../icons/IconTile';
import {Text} from '../text/Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: {label: string; onPress(): void};
}

export function EmptyState({icon, tone, message, action}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      <IconTile icon={icon} tone={tone} size={76} />
      <Text color="slate" centered>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18, padding: 32},
  action: {minWidth: 160},
});
