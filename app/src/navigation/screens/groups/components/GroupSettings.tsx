import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Card} from '../../../../components/layout/Card';
import {ListRow, type ListRowProps} from '../../../../components/layout/ListRow';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useSession} from '../../../../contexts/SessionContext';
import type {Chat} from '../../../../messenger/types';
import {MuteRow} from '../../chats/components/MuteRow';

interface SettingProps extends ListRowProps {
  icon: IconName;
}

interface GroupSettingsProps {
  chat: Chat;
}

function Setting({icon, ...row}: SettingProps): ReactNode {
  const leading = <Icon name={icon} size={22} color={row.titleColor ?? 'slate'} />;
  return <ListRow {...row} lines={0} leading={leading} style={styles.setting} />;
}

export function GroupSettings({chat}: GroupSettingsProps): ReactNode {
  const {navigate} = useNavigation();
  const {messenger} = useSession();
  const [isLeaving, setIsLeaving] = useState(false);
  const conversationId = chat.id;

  async function leave(): Promise<void> {
    await messenger.leave(conversationId);
    navigate('Tabs', {screen: 'Chats'}, {pop: true});
  }

  return (
    <Card style={styles.card}>
      <Setting
        title="Open chat"
        icon="chatbubble-outline"
        onPress={() => navigate('Conversation', {conversationId}, {pop: true})}
      />
      <MuteRow chat={chat} style={styles.setting} />
      {chat.kind === 'group' && (
        <>
          <Setting
            title="Add people"
            icon="person-add-outline"
            onPress={() => navigate('AddPeople', {conversationId})}
          />
          <Setting
            title="Rename"
            icon="create-outline"
            onPress={() => navigate('RenameGroup', {conversationId})}
          />
          <Setting
            title="Leave group"
            titleColor="danger"
            icon="exit-outline"
            onPress={() => setIsLeaving(true)}
          />
        </>
      )}
      {isLeaving && (
        <ConfirmSheet
          title="Leave this group?"
          message="Its messages will be removed from your phone. Any member can add you again."
          confirmLabel="Leave"
          onConfirm={leave}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
  setting: {minHeight: 52, paddingVertical: 2},
});
