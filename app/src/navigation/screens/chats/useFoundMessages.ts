import {useEffect, useState} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import type {ChatMessage} from '../../../messenger/types';
import {selectChats} from '../../../redux/chatsSlice';
import {useAppSelector} from '../../../redux/hooks';

/** The stored messages that hold this text, or undefined until the first search has ended. */
export function useFoundMessages(query: string): ChatMessage[] | undefined {
  const {messenger, inBackground} = useSession();
  // A change to any chat may add a match, or delete one.
  const chats = useAppSelector(selectChats);
  const [found, setFound] = useState<ChatMessage[]>();

  useEffect(() => {
    let isCurrent = true;
    inBackground(
      messenger.search(query).then(messages => {
        if (isCurrent) {
          setFound(messages);
        }
      }),
    );
    return () => {
      isCurrent = false;
    };
  }, [messenger, inBackground, query, chats]);

  return found;
}
