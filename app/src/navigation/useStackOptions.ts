import type {StackNavigationOptions} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';

/** Each page draws its own header, and fills the screen so that it scrolls within itself. */
const PAGE: StackNavigationOptions = {headerShown: false, cardStyle: {flex: 1}};

/** The stack does not heed Reduce Motion by itself. */
export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? {...PAGE, animation: 'fade'} : PAGE;
}
