import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsLargeText} from './useIsLargeText';

const ROOMY_HEIGHT = 700;

/** Whether pictures must give way to words: on a small phone, or on any phone with large text. */
export function useIsShortScreen(): boolean {
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return isLargeText || height - top - bottom < ROOMY_HEIGHT;
}
