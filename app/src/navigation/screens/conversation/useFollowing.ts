import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

const NEAR_END_SCREENS = 0.25;
const AT_END_SCREENS = 0.02;

interface Following {
  /** Within this share of a screen from the end, the list follows new messages. */
  threshold: number;
  isAway: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** A list that opened at a message just short of the end stays there until it is scrolled on. */
export function useFollowing(opensAtEnd: boolean): Following {
  const [hasReachedEnd, setHasReachedEnd] = useState(opensAtEnd);
  const [isAway, setIsAway] = useState(false);
  return {
    threshold: hasReachedEnd ? NEAR_END_SCREENS : 0,
    isAway,
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      const screensBelow = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
      setIsAway(screensBelow > NEAR_END_SCREENS);
      if (screensBelow <= AT_END_SCREENS) {
        setHasReachedEnd(true);
      }
    },
  };
}
