import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Segments} from '../../../components/buttons/Segments';
import {SearchField} from '../../../components/input/SearchField';
import {PersonRow} from '../../../components/layout/PersonRow';
import {TabPage} from '../../../components/layout/TabPage';
import {selectEmployees} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import {SIZES} from '../../../theme/sizes';
import {EmployeeList} from './components/EmployeeList';
import {GroupList} from './components/GroupList';
import {WhenDirectoryLoaded} from './components/WhenDirectoryLoaded';

const SEGMENTS = [
  {value: 'employees', label: 'Employees'},
  {value: 'groups', label: 'Groups'},
];

export function DirectoryScreen(): ReactNode {
  const navigation = useNavigation();
  const employees = useAppSelector(selectEmployees);
  const [segment, setSegment] = useState('employees');
  const [query, setQuery] = useState('');
  const showsGroups = segment === 'groups';
  return (
    <TabPage title="Directory">
      <SearchField
        placeholder={showsGroups ? 'Group name' : 'Name, job title or team'}
        value={query}
        onChange={setQuery}
      />
      <View style={styles.segments}>
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      <WhenDirectoryLoaded>
        {showsGroups ? (
          <GroupList query={query} />
        ) : (
          <EmployeeList
            employees={employees}
            query={query}
            renderRow={employeeId => (
              <PersonRow
                employeeId={employeeId}
                onPress={() => navigation.navigate('Profile', {employeeId})}
              />
            )}
          />
        )}
      </WhenDirectoryLoaded>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  segments: {paddingHorizontal: SIZES.gutter, paddingBottom: 4},
});
