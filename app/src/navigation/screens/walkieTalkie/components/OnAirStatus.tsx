import type {ReactNode} from 'react';

import {MAX_TRANSMISSION_MS, SECOND_MS} from '@earshot/protocol';

import {LevelMeter} from '../../../../components/indicators/LevelMeter';
import {stopwatch} from '../../../../format/time';
import {useNow} from '../../../../hooks/useNow';
import type {Press} from '../../../../walkieTalkie/talkMachine';
import {TIME_WARNING_MS} from '../../../../walkieTalkie/transmitter';
import {StatusLines} from './StatusLines';

interface OnAirStatusProps {
  press: Press;
  isShort: boolean;
}

function timeOnAir(elapsedMs: number): string {
  const secondsLeft = Math.max(Math.ceil((MAX_TRANSMISSION_MS - elapsedMs) / SECOND_MS), 0);
  return elapsedMs < TIME_WARNING_MS
    ? `${stopwatch(elapsedMs)} of ${stopwatch(MAX_TRANSMISSION_MS)}`
    : `${secondsLeft} s left`;
}

export function OnAirStatus({press, isShort}: OnAirStatusProps): ReactNode {
  const elapsedMs = useNow(SECOND_MS / 4) - press.pressedAt;
  const color = press.isEmergency ? 'danger' : 'live';
  return (
    <>
      <LevelMeter of="microphoneLevel" bars={32} height={isShort ? 32 : 64} color={color} />
      <StatusLines title="You are speaking" detail={timeOnAir(elapsedMs)} isShort={isShort} />
    </>
  );
}
