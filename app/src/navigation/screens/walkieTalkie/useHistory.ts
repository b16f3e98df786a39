import {useCallback} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {type Loading, useLoaded} from '../../../hooks/useLoaded';

/** Brings a channel's latest transmissions into the store, where events then keep them current. */
export function useHistory(channelId: string): [state: Loading<void>, reload: () => void] {
  const {walkieTalkie} = useSession();
  return useLoaded(
    useCallback(() => walkieTalkie.loadHistory(channelId), [walkieTalkie, channelId]),
  );
}
