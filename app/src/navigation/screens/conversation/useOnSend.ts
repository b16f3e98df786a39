import {useEffect, useEffectEvent, useRef} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import type {Chat} from '../../../messenger/types';

/** Calls back when the employee adds a message to the chat, from whichever screen or sheet. */
export function useOnSend({lastMessage}: Chat, onSend: () => void): void {
  const {employeeId} = useSession();
  const ownLastId = lastMessage?.senderId === employeeId ? lastMessage.id : null;
  const knownId = useRef(ownLastId);
  const notify = useEffectEvent(onSend);

  useEffect(() => {
    if (ownLastId !== null && ownLastId !== knownId.current) {
      knownId.current = ownLastId;
      notify();
    }
  }, [ownLastId]);
}
