import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES} from '../../theme/sizes';

/** Room under a focused field for its error. */
const KEYBOARD_GAP = 64;

interface PageScrollProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A page's scrolling content, clear of the home bar and of the keyboard. */
export function PageScroll({style, children}: PageScrollProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SIZES.gutter;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}, style]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SIZES.gutter},
});
