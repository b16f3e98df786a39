import type {StackNavigationOptions} from '@react-navigation/stack';

/** Each page draws its own header, and fills the screen so that it scrolls within itself. */
export const STACK_OPTIONS: StackNavigationOptions = {headerShown: false, cardStyle: {flex: 1}};
