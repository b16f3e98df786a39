import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSession} from '../../contexts/SessionContext';
import {useColors} from '../../theme/useColors';
import {Tappable} from '../buttons/Tappable';
import {PersonAvatar} from '../indicators/PersonAvatar';
import {OfflineBanner} from '../states/OfflineBanner';
import {Text} from '../text/Text';

interface TabPageProps {
  title: string;
  children: ReactNode;
}

export function TabPage({title, children}: TabPageProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  const {employeeId} = useSession();
  return (
    <View style={[styles.page, {backgroundColor: colors.ground, paddingTop: top}]}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="tabTitle"
          numberOfLines={1}

          style={styles.title}>
          {title}
        </Text>
        <Tappable
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.avatar}>
          <PersonAvatar employeeId={employeeId} size={36} />
        </Tappable>
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 14,
    paddingVertical: 8,
  },
  title: {flex: 1},
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
