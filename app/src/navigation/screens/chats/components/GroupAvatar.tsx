import type {ReactNode} from 'react';

import {IconTile} from '../../../../components/icons/IconTile';

interface GroupAvatarProps {
  isBusinessGroup: boolean;
  size?: number;
}

export function GroupAvatar({isBusinessGroup, size}: GroupAvatarProps): ReactNode {
  return isBusinessGroup ? (
    <IconTile icon="business" tone="indigo" size={size} />
  ) : (
    <IconTile icon="people" size={size} />
  );
}
