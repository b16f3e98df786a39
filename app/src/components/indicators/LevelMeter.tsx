import {type ReactNode, useState} from 'react';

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
  useMeter(of, level => setLevels(shown => [...shown.slice(1), level]));
  return <Waveform levels={levels} height={height} color={color} />;
}
