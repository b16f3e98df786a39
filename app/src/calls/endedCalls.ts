import {SECOND_MS} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {selectCall} from '../redux/callSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

export const HUNG_UP_SHOWN_MS = 10 * SECOND_MS;

/** A call that ended in the usual way clears itself away. One that went wrong waits to be read. */
export function clearEndedCalls(
  {store, services, onClose}: SessionCore,
  dismiss: () => void,
): void {
  let cancelClearing: Cancel | null = null;

  onClose(
    watch(store, selectCall, call => {
      cancelClearing?.();
      const wasHungUp = call.phase === 'ended' && call.outcome === 'hungUp';
      cancelClearing = wasHungUp ? services.clock.after(HUNG_UP_SHOWN_MS, dismiss) : null;
    }),
  );
  onClose(() => cancelClearing?.());
}
