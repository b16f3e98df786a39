import {useCallback} from 'react';

import type {Instant} from '@earshot/protocol';

import {fetchLastSharedAt} from '../apis/locations';
import {useSession} from '../contexts/SessionContext';
import {type Loading, useLoaded} from '../hooks/useLoaded';

/** When a colleague last shared a position: live, or as a message that this phone holds. */
export function useLastSharedAt(employeeId: string): Loading<Instant | null> {
  const {http, messenger} = useSession();
  const [live] = useLoaded(
    useCallback(() => fetchLastSharedAt(http, employeeId), [http, employeeId]),
  );
  const [sent] = useLoaded(useCallback(() => messenger.findByKind('location', 0), [messenger]));

  const messages = sent.phase === 'loaded' ? sent.value : [];
  const sentAt = messages.find(message => message.senderId === employeeId)?.createdAt;
  const liveAt = live.phase === 'loaded' ? live.value : null;
  return sentAt && (!liveAt || sentAt > liveAt) ? {phase: 'loaded', value: sentAt} : live;
}
