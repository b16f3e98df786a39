import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '../../../../components/icons/Icon';
import {UnreadBadge} from '../../../../components/indicators/UnreadBadge';
import type {Chat} from '../../../../messenger/types';
import {ChatRowFrame} from './ChatRowFrame';
import {MessagePreview} from './MessagePreview';
import {PreviewLine} from './PreviewLine';

interface ChatRowProps {
  chat: Chat;
}

function LatestInChat({chat}: ChatRowProps): ReactNode {
  if (chat.draft !== '') {
    return <PreviewLine author="Draft" authorColor="accent" text={chat.draft.trim()} />;
  }
  return chat.lastMessage ? (
    <MessagePreview message={chat.lastMessage} isGroup={chat.kind !== 'direct'} />
  ) : (
    <PreviewLine text="No messages yet" />
  );
}

export function ChatRow({chat}: ChatRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ChatRowFrame
      chat={chat}
      time={chat.lastMessageAt}
      onPress={() => navigation.navigate('Conversation', {conversationId: chat.id})}>
      <LatestInChat chat={chat} />
      {chat.muted && (
        <View role="img" aria-label="Muted">
          <Icon name="notifications-off" size={17} color="slate" />
        </View>
      )}
      <UnreadBadge count={chat.unreadCount} isMuted={chat.muted} />
    </ChatRowFrame>
  );
}
