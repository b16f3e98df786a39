import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '../../../../components/text/Text';
import type {ColorName} from '../../../../theme/colors';
import {SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

/** Room under a focused field for its error. */
const ERROR_GAP = 64;

interface FirstRunPageProps {
  ground: ColorName;
  header?: ReactNode;
  picture: ReactNode;
  title: string;
  explanation: ReactNode;
  /** Stays at the foot, and rides the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every page that comes before Chats. */
export function FirstRunPage(props: FirstRunPageProps): ReactNode {
  const {ground, header, picture, title, explanation, footer, children} = props;
  const backgroundColor = useColors()[ground];
  const {top, bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, {backgroundColor, paddingTop: top}]}>
      {header && <View style={styles.header}>{header}</View>}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + ERROR_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={styles.spaceAbove} />
        {picture !== null && <View style={styles.picture}>{picture}</View>}
        <Text role="heading" variant="pageTitle" centered>
          {title}
        </Text>
        <Text color="slate" centered style={styles.explanation}>
          {explanation}
        </Text>
        {children ? (
          <View style={styles.fields}>{children}</View>
        ) : (
          <View style={styles.spaceBelow} />
        )}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{opened: bottom}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, {backgroundColor, paddingBottom: bottom + 12}]}>
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', height: SIZES.target, paddingHorizontal: 6},
  content: {flexGrow: 1, paddingHorizontal: 24, paddingVertical: 12},
  spaceAbove: {flexGrow: 1},
  spaceBelow: {flexGrow: 2},
  picture: {alignItems: 'center', marginBottom: 20},
  explanation: {marginTop: 8},
  fields: {flexGrow: 6, gap: 16, marginTop: 28},
  footer: {gap: 8, paddingHorizontal: 24, paddingTop: 8},
});
