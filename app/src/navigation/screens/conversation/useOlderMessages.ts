import {useEffect, useEffectEvent} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {useAction} from '../../../hooks/useAction';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';

export interface OlderMessagesLoader {
  load(): void;
  isLoading: boolean;
  error: string | null;
}

/** Loads the page above. One that failed is tried again when the phone is back online. */
export function useOlderMessages(conversationId: string): OlderMessagesLoader {
  const {threads} = useSession().messenger;
  const isOnline = useAppSelector(selectIsOnline);
  const {run, isBusy, error} = useAction(() => threads.loadOlder(conversationId));

  const retryIfFailed = useEffectEvent(() => {
    if (error !== null) {
      void run();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);

  return {load: () => run(), isLoading: isBusy, error};
}
