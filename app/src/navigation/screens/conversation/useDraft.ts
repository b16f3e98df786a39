import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import type {Chat} from '../../../messenger/types';
import {selectIsInFront} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';

const TYPING_PAUSE_MS = 500;

/** The composer's text, saved when typing pauses and when the chat or the app is left. */
export function useDraft(chat: Chat): [text: string, setText: (text: string) => void] {
  const {messenger, services, inBackground} = useSession();
  const isFocused = useIsFocused();
  const isInFront = useAppSelector(selectIsInFront);
  const [text, setText] = useState(chat.draft);

  const save = useEffectEvent(() => {
    const draft = text.trim() === '' ? '' : text;
    if (draft !== chat.draft) {
      inBackground(messenger.saveDraft(chat.id, draft));
    }
  });
  // Text that has been sent is forgotten at once, so that it cannot come back as a draft.
  useEffect(
    () => (text === '' ? save() : services.clock.after(TYPING_PAUSE_MS, () => save())),
    [services, text],
  );
  useEffect(() => () => save(), [isFocused, isInFront]);

  return [text, setText];
}
