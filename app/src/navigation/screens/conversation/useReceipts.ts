import {useCallback, useEffect} from 'react';

import {type Receipt, SECOND_MS} from '@earshot/protocol';

import {useSession} from '../../../contexts/SessionContext';
import {type Loading, useLoaded} from '../../../hooks/useLoaded';

/** The server announces a tick that moves, not each receipt, so an open report asks again. */
const REFRESH_MS = 3 * SECOND_MS;

export function useReceipts(messageId: string): [state: Loading<Receipt[]>, reload: () => void] {
  const {messenger, services} = useSession();
  const [state, reload] = useLoaded(
    useCallback(() => messenger.fetchReceipts(messageId), [messenger, messageId]),
  );

  useEffect(() => {
    if (state.phase === 'loaded' && state.value.some(receipt => !receipt.readAt)) {
      return services.clock.after(REFRESH_MS, reload);
    }
  }, [services, state, reload]);

  return [state, reload];
}
