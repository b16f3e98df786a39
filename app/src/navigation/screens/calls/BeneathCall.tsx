import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {selectIsCallOnScreen} from '../../../redux/callSlice';
import {useAppSelector} from '../../../redux/hooks';

interface BeneathCallProps {
  children: ReactNode;
}

/** Keeps a screen reader out of the screens that a call is covering. */
export function BeneathCall({children}: BeneathCallProps): ReactNode {
  return (
    <View
      aria-hidden={useAppSelector(selectIsCallOnScreen)}
      collapsable={false}
      style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
