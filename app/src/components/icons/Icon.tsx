import Ionicons from '@expo/vector-icons/Ionicons';
import type {ReactNode} from 'react';

import type {ColorName} from '../../theme/colors';
import {useColors} from '../../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: whatever holds an icon carries the label. */
export function Icon({name, size = 24, color = 'ink'}: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
