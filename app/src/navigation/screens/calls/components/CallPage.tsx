import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Text} from '../../../../components/text/Text';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {SIZES} from '../../../../theme/sizes';
import {CallAvatar} from './CallAvatar';

interface CallPageProps {
  peerId: string;
  isRinging?: boolean;
  corner?: ReactNode;
  controls: ReactNode;
  /** The lines under the name. */
  children: ReactNode;
}

/** The controls stay put at the foot, and with large text the rest scrolls. */
export function CallPage({
  peerId,
  isRinging,
  corner,
  controls,
  children,
}: CallPageProps): ReactNode {
  const name = useAppSelector(state => selectEmployeeName(state, peerId));

  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.corner}>{corner}</View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.person}>
        <CallAvatar employeeId={peerId} isRinging={isRinging} />
        <Text role="heading" variant="tabTitle" color="onFill" centered numberOfLines={2}>
          {name}
        </Text>
        {children}
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  corner: {height: SIZES.target, alignItems: 'flex-start', paddingHorizontal: 6},
  person: {alignItems: 'center', gap: 10, paddingHorizontal: 24},
  controls: {flexDirection: 'row', paddingHorizontal: 20, paddingTop: 12, paddingBottom: 40},
});
