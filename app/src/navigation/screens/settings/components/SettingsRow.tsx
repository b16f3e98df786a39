import type {ReactNode} from 'react';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {IconTile} from '../../../../components/icons/IconTile';
import {ListRow} from '../../../../components/layout/ListRow';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import type {Tone} from '../../../../theme/colors';

interface SettingsRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Stands at the end of a row that is not itself a button. */
  control?: ReactNode;
  onPress?(): void;
}

export function SettingsRow({icon, tone, control, ...row}: SettingsRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      {...row}
      lines={0}
      leading={!isLargeText && <IconTile icon={icon} tone={tone} size={38} />}
      trailing={row.onPress ? <Icon name="chevron-forward" size={18} color="slate" /> : control}
    />
  );
}
