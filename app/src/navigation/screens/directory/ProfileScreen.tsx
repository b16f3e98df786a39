import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {directConversationId, formatPhoneNumber, jobAndTeam} from '@earshot/protocol';

import {Icon} from '../../../components/icons/Icon';
import {Badge} from '../../../components/indicators/Badge';
import {PersonAvatar} from '../../../components/indicators/PersonAvatar';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {PageScroll} from '../../../components/layout/PageScroll';
import {StackPage} from '../../../components/layout/StackPage';
import {EmptyState} from '../../../components/states/EmptyState';
import {useSession} from '../../../contexts/SessionContext';
import {usePresence} from '../../../directory/usePresence';
import {presenceText} from '../../../format/people';
import {useNow} from '../../../hooks/useNow';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {selectChat} from '../../../redux/chatsSlice';
import {selectEmployee} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {MuteRow} from '../chats/components/MuteRow';
import {LastLocationRow} from './components/LastLocationRow';
import {Portrait} from './components/Portrait';
import {ProfileActions} from './components/ProfileActions';

export function ProfileScreen({route}: ScreenProps<'Profile'>): ReactNode {
  const {employeeId} = route.params;
  const ownId = useSession().employeeId;
  const isMe = employeeId === ownId;
  const chat = useAppSelector(state => selectChat(state, directConversationId(ownId, employeeId)));
  const employee = useAppSelector(state => selectEmployee(state, employeeId));
  const presence = usePresence(employeeId);
  const now = useNow();
  const openLink = useOpenLink();

  if (!employee || employee.status === 'deactivated') {
    return (
      <StackPage ground="backdrop">
        <EmptyState icon="person" message="This colleague is no longer on Earshot." />
      </StackPage>
    );
  }

  const status = presenceText(employee, presence, now);
  return (
    <StackPage ground="backdrop">
      <PageScroll>
        <Portrait
          picture={<PersonAvatar employeeId={employeeId} size={112} />}
          name={employee.fullName}
          detail={jobAndTeam(employee)}
          badges={
            <>
              {employee.role === 'admin' && <Badge label="Admin" />}
              {status !== '' && (
                <Badge label={status} tone={presence?.isOnline ? 'live' : 'indigo'} />
              )}
            </>
          }
        />
        {!isMe && <ProfileActions employeeId={employeeId} />}
        <Card style={styles.details}>
          <ListRow
            title={formatPhoneNumber(employee.phoneE164)}
            subtitle="Mobile"
            lines={0}
            leading={<Icon name="call-outline" size={22} color="slate" />}
            accessibilityHint="Calls over the mobile network"
            onPress={() => openLink(`tel:${employee.phoneE164}`)}
          />
          <LastLocationRow employeeId={employeeId} />
          {chat && <MuteRow chat={chat} subtitle="Calls still ring" />}
        </Card>
      </PageScroll>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  details: {paddingVertical: 4},
});
