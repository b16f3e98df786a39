import {useEffect, useEffectEvent} from 'react';

import {useSession} from '../contexts/SessionContext';
import type {Meter} from './startWalkieTalkie';

export function useMeter(meter: Meter, onValue: (value: number) => void): void {
  const {walkieTalkie} = useSession();
  const report = useEffectEvent(onValue);
  useEffect(() => walkieTalkie.onMeter(meter, value => report(value)), [walkieTalkie, meter]);
}
