import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {StackPage} from '../../../components/layout/StackPage';
import {SectionTitle} from '../../../components/text/SectionTitle';
import {Text} from '../../../components/text/Text';
import {memberCount} from '../../../format/people';
import {selectChat, selectChatTitle} from '../../../redux/chatsSlice';
import {selectBusinessGroup} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {GroupAvatar} from '../chats/components/GroupAvatar';
import {NotInChat} from '../chats/components/NotInChat';
import {Portrait} from '../directory/components/Portrait';
import {useMembers} from '../directory/useMembers';
import {GroupSettings} from './components/GroupSettings';
import {MemberList} from './components/MemberList';

export function GroupInfoScreen({route}: ScreenProps<'GroupInfo'>): ReactNode {
  const {conversationId} = route.params;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const chatTitle = useAppSelector(state => selectChatTitle(state, conversationId));
  // The directory lists every business group, also those whose chat this employee is not in.
  const businessGroup = useAppSelector(state => selectBusinessGroup(state, conversationId));
  const group = chat ?? businessGroup;
  const members = useMembers(group?.memberIds ?? []);
  if (!group) {
    return <NotInChat />;
  }

  const isBusinessGroup = chat?.kind !== 'group';
  return (
    <StackPage ground="backdrop">
      <MemberList members={members}>
        <Portrait
          picture={<GroupAvatar isBusinessGroup={isBusinessGroup} size={96} />}
          name={businessGroup?.name ?? chatTitle}
          detail={isBusinessGroup ? 'Business group' : 'Group chat'}
        />
        {chat && <GroupSettings chat={chat} />}
        {isBusinessGroup && (
          <Text variant="caption" color="slate" style={styles.note}>
            To {chat ? 'leave' : 'join'} this group, ask an administrator. They manage its members
            on the dashboard.
          </Text>
        )}
        <SectionTitle>{memberCount(members.length)}</SectionTitle>
      </MemberList>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: 8, marginTop: 8},
});
