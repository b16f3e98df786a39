import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Employee} from '@earshot/protocol';

import {PageList} from '../../../../components/layout/PageList';
import {PersonRow} from '../../../../components/layout/PersonRow';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const alphabet = new Intl.Collator();

interface MemberListProps {
  members: Employee[];
  /** Stands above the members, and scrolls with them. */
  children: ReactNode;
}

export function MemberList({members, children}: MemberListProps): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().card;
  const paddingBottom = useSafeAreaInsets().bottom + SIZES.gutter;
  const byName = useMemo(
    () => [...members].sort((one, other) => alphabet.compare(one.fullName, other.fullName)),
    [members],
  );
  return (
    <PageList
      data={byName}
      keyExtractor={member => member.id}
      ListHeaderComponent={<>{children}</>}
      contentContainerStyle={{paddingHorizontal: SIZES.gutter, paddingBottom}}
      renderItem={({item: {id}, index}) => (
        <View
          style={[
            {backgroundColor},
            index === 0 && styles.first,
            index === byName.length - 1 && styles.last,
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
