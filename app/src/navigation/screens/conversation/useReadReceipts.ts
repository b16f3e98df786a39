import {useIsFocused} from '@react-navigation/native';
import type {ViewToken} from '@shopify/flash-list';
import {useCallback, useEffect, useState} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {selectIsCallOnScreen} from '../../../redux/callSlice';
import {selectIsInFront} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {TimelineRow} from './timeline';

/** The list reports after a moment's wait, by which time a row may have gone. */
type OnRowsShown = (change: {viewableItems: ViewToken<TimelineRow | undefined>[]}) => void;

/** Marks the messages on screen as read, whenever someone can be looking at them. */
export function useReadReceipts(): OnRowsShown {
  const {messenger, inBackground} = useSession();
  const isFocused = useIsFocused();
  const isUncovered = useAppSelector(
    state => selectIsInFront(state) && !selectIsCallOnScreen(state),
  );
  const [shownIds, setShownIds] = useState<string[]>([]);

  useEffect(() => {
    if (isFocused && isUncovered && shownIds.length > 0) {
      inBackground(messenger.markRead(shownIds));
    }
  }, [messenger, inBackground, isFocused, isUncovered, shownIds]);

  return useCallback(({viewableItems}) => {
    setShownIds(viewableItems.filter(({item}) => item?.type === 'message').map(({key}) => key));
  }, []);
}
