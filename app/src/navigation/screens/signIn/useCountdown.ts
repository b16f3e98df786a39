import {useEffect, useState} from 'react';

import {SECOND_MS} from '@earshot/protocol';

import {useServices} from '../../../contexts/RuntimeContext';

/** Counts towards a deadline, so that time spent in the SMS app counts too. */
export function useCountdown(
  firstMs: number,
): [leftMs: number, start: (durationMs: number) => void] {
  const {clock} = useServices();
  const [now, setNow] = useState(clock.now);
  const [endsAt, setEndsAt] = useState(now + firstMs);

  useEffect(() => {
    if (now < endsAt) {
      return clock.after(SECOND_MS, () => setNow(clock.now()));
    }
  }, [clock, now, endsAt]);

  function start(durationMs: number): void {
    setEndsAt(clock.now() + durationMs);
  }

  const leftMs = Math.max(endsAt - clock.now(), 0);
  return [Math.ceil(leftMs / SECOND_MS) * SECOND_MS, start];
}
