import {type ReactNode, useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {Waveform} from '../../../../components/indicators/Waveform';
import {useSession} from '../../../../contexts/SessionContext';
import {selectCallMicrophone} from '../../../../redux/callSlice';
import {selectIsInFront} from '../../../../redux/connectionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {levelOf} from '../../../../voice/samples';

const SILENCE = Array<number>(22).fill(0);
const FRAMES_PER_BAR = 3;

interface PeerVoiceProps {
  isAudible: boolean;
}

/** The last few seconds of the other side's voice. */
export function PeerVoice({isAudible}: PeerVoiceProps): ReactNode {
  const {calls} = useSession();
  const [levels, setLevels] = useState(SILENCE);
  const isInFront = useAppSelector(selectIsInFront);
  const isHeld = useAppSelector(selectCallMicrophone) === 'held';
  const moves = !useReducedMotion() && isInFront && isAudible && !isHeld;

  useEffect(() => {
    if (!moves) {
      return;
    }
    let frames = 0;
    return calls.onHeard(samples => {
      frames += 1;
      if (frames % FRAMES_PER_BAR === 0) {
        setLevels(earlier => [...earlier.slice(1), levelOf(samples)]);
      }
    });
  }, [calls, moves]);

  return <Waveform levels={moves ? levels : SILENCE} height={44} color="callAccent" />;
}
