import {type ReactNode, useState} from 'react';

import {selectIsInFront} from '../../redux/connectionSlice';
import {useAppSelector} from '../../redux/hooks';
import type {ColorName} from '../../theme/colors';
import {useMeter} from '../../walkieTalkie/useMeter';
import {Waveform} from './Waveform';

interface LevelMeterProps {
  of: 'microphoneLevel' | 'speakerLevel';
  bars: number;
  height: number;
  color: ColorName;
}

/** The last moments of walkie-talkie sound, a bar for each frame. */
export function LevelMeter({of, bars, height, color}: LevelMeterProps): ReactNode {
  const [levels, setLevels] = useState(() => Array<number>(bars).fill(0));
  const isInFront = useAppSelector(selectIsInFront);
  useMeter(of, level => {
    if (isInFront) {
      setLevels(shown => [...shown.slice(1), level]);
    }
  });
  return <Waveform levels={levels} height={height} color={color} />;
}
