import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Employee} from '@earshot/protocol';

import {PageList} from '../../../../components/layout/PageList';
import {PersonRow} from '../../../../components/layout/PersonRow';
import {byName} from '../../../../format/byName';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface MemberListProps {
  members: Employee[];
  /** Stands above the members, and scrolls with them. */
  children: ReactNode;
}

export function MemberList({members, children}: MemberListProps): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().card;
  const paddingBottom = useSafeAreaInsets().bottom + SIZES.gutter;
  const sorted = useMemo(() => byName(members, member => member.fullName), [members]);
  return (
    <PageList
      data={sorted}
      keyExtractor={member => member.id}
      ListHeaderComponent={<>{children}</>}
      contentContainerStyle={{paddingHorizontal: SIZES.gutter, paddingBottom}}
      renderItem={({item: {id}, index}) => (
        <View
          style={[
            {backgroundColor},
            index === 0 && styles.first,
            index === sorted.length - 1 && styles.last,
          ]}>
          <PersonRow
            employeeId={id}
            onPress={() => navigation.navigate('Profile', {employeeId: id})}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
});
