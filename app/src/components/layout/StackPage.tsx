import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {useColors} from '../../theme/useColors';
import {ActivityBars} from '../bars/ActivityBars';
import {OfflineBanner} from '../states/OfflineBanner';
import {PageHeader, type PageHeaderProps} from './PageHeader';

interface StackPageProps extends PageHeaderProps {
  ground?: ColorName;
  children: ReactNode;
}

/** The frame of a screen that opens over the tabs. Its content keeps clear of the home bar itself. */
export function StackPage({ground = 'ground', children, ...header}: StackPageProps): ReactNode {
  return (
    <View style={[styles.page, {backgroundColor: useColors()[ground]}]}>
      <PageHeader {...header} />
      <OfflineBanner />
      <ActivityBars />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
