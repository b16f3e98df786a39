import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface AboveKeyboardProps {
  children: ReactNode;
}

/**
 * Fills a page down to the home bar, or to the keyboard as it moves. It measures itself within its
 * parent, so it must be the page's own child.
 */
export function AboveKeyboard({children}: AboveKeyboardProps): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
      <View style={{height: bottom}} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
