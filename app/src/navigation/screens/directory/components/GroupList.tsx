import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {BusinessGroup} from '@earshot/protocol';

import {Badge} from '../../../../components/indicators/Badge';
import {ListRow} from '../../../../components/layout/ListRow';
import {PageList} from '../../../../components/layout/PageList';
import {EmptyState} from '../../../../components/states/EmptyState';
import {useSession} from '../../../../contexts/SessionContext';
import {memberCount} from '../../../../format/people';
import {selectBusinessGroups} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {GroupAvatar} from '../../chats/components/GroupAvatar';
import {searchGroups} from '../search';
import {useMembers} from '../useMembers';

interface GroupRowProps {
  group: BusinessGroup;
}

interface GroupListProps {
  query: string;
}

function GroupRow({group}: GroupRowProps): ReactNode {
  const navigation = useNavigation();
  const {employeeId} = useSession();
  const members = useMembers(group.memberIds);
  return (
    <ListRow
      title={group.name}
      subtitle={memberCount(members.length)}
      leading={<GroupAvatar isBusinessGroup />}
      trailing={group.memberIds.includes(employeeId) && <Badge label="Member" tone="indigo" />}
      onPress={() => navigation.navigate('GroupInfo', {conversationId: group.id})}
    />
  );
}

export function GroupList({query}: GroupListProps): ReactNode {
  const groups = useAppSelector(selectBusinessGroups);
  const found = searchGroups(groups, query);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="business"
        tone="indigo"
        message="No groups yet. An administrator creates them on the dashboard."
      />
    );
  }
  if (found.length === 0) {
    return <EmptyState icon="search" message="No group matches. Try another name." />;
  }
  return (
    <PageList
      data={found}
      keyExtractor={group => group.id}
      renderItem={({item}) => <GroupRow group={item} />}
    />
  );
}
