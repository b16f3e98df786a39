import {useIsFocused} from '@react-navigation/native';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect, useState} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {selectIsCallOnScreen} from '../../../redux/callSlice';
import {selectIsInFront} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {TimelineRow} from './timeline';

type List = FlashListRef<TimelineRow>;
type ListWatchers = Pick<
  FlashListProps<TimelineRow>,
  'onViewableItemsChanged' | 'onCommitLayoutEffect'
>;

function fitsOnScreen(list: List): boolean {
  const height = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return height <= list.getWindowSize().height;
}

/** Marks the messages on screen as read, whenever someone can be looking at them. */
export function useReadReceipts(list: RefObject<List | null>, rows: TimelineRow[]): ListWatchers {
  const {messenger, inBackground} = useSession();
  const isFocused = useIsFocused();
  const isUncovered = useAppSelector(
    state => selectIsInFront(state) && !selectIsCallOnScreen(state),
  );
  const [shown, setShown] = useState<Pick<TimelineRow, 'key'>[]>([]);

  useEffect(() => {
    if (isFocused && isUncovered && shown.length > 0) {
      // A message's key is its id. The lines between messages match none.
      inBackground(messenger.markRead(shown.map(row => row.key)));
    }
  }, [messenger, inBackground, isFocused, isUncovered, shown]);

  return {
    onViewableItemsChanged: ({viewableItems}) => setShown(viewableItems),
    // FlashList learns its place from scrolling, so it misjudges a chat that is too short to scroll.
    onCommitLayoutEffect() {
      if (list.current && fitsOnScreen(list.current)) {
        setShown(rows);
      }
    },
  };
}
