import type {ReactNode} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useColors} from '../../../../theme/useColors';

export const LOGO_SIZE = 76;

export function Logo(): ReactNode {
  const {accentFill, onFill} = useColors();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={accentFill} />
      <Circle cx={31} cy={48} r={8} fill={onFill} />
      <Path
        d="M47 33a22 22 0 0 1 0 30M61 23a37 37 0 0 1 0 50"
        fill="none"
        stroke={onFill}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
