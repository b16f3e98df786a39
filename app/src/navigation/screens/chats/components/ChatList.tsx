import {useNavigation} from '@react-navigation/native';
import type {ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {PageList} from '../../../../components/layout/PageList';
import {EmptyState} from '../../../../components/states/EmptyState';
import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Chat} from '../../../../messenger/types';
import {selectChats, selectChatsPhase} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {ChatRow} from './ChatRow';

function renderChat({item}: ListRenderItemInfo<Chat>): ReactElement {
  return <ChatRow chat={item} />;
}

export function ChatList(): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {messenger} = useSession();
  const phase = useAppSelector(selectChatsPhase);
  const chats = useAppSelector(selectChats);

  if (chats.length > 0) {
    return (
      <PageList
        data={chats}
        keyExtractor={chat => chat.id}
        renderItem={renderChat}
        contentContainerStyle={styles.clearOfNewChatButton}
      />
    );
  }
  switch (phase) {
    case 'loading':
      return <SkeletonList />;
    case 'failed':
      return (
        <ErrorState
          message="Your chats could not be loaded."
          onRetry={() => attempt(messenger.sync())}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon="chatbubbles"
          message="No conversations yet — start one from the directory."
          action={{
            label: 'Open the directory',
            onPress: () => navigation.navigate('Tabs', {screen: 'Directory'}),
          }}
        />
      );
  }
}

const styles = StyleSheet.create({
  clearOfNewChatButton: {paddingBottom: 84},
});
