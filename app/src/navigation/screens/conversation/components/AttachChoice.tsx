import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import type {IconName} from '../../../../components/icons/Icon';
import {IconTile} from '../../../../components/icons/IconTile';
import {Text} from '../../../../components/text/Text';
import type {Tone} from '../../../../theme/colors';

interface AttachChoiceProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function AttachChoice({label, icon, tone, onPress}: AttachChoiceProps): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.choice}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="label" weight="regular" centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Three to a row, and fewer when large text needs the room.
  choice: {flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: 8},
});
