import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../../theme/colors';
import type {IconName} from '../icons/Icon';
import {IconTile} from '../icons/IconTile';
import {ListRow} from '../layout/ListRow';

interface ChoiceProps {
  title: string;
  icon: IconName;
  tone: Tone;
  disabled?: boolean;
  onPress(): void;
}

export function Choice({icon, tone, ...row}: ChoiceProps): ReactNode {
  const tile = <IconTile icon={icon} tone={tone} size={44} />;
  return <ListRow {...row} lines={0} leading={tile} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 2},
});
