import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../../components/states/EmptyState';
import {useServices} from '../../../../contexts/RuntimeContext';
import type {Chat} from '../../../../messenger/types';
import {selectThread} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {MessageSheet} from './MessageSheet';
import {SkeletonBubbles} from './SkeletonBubbles';
import {Timeline} from './Timeline';

interface MessagesProps {
  chat: Chat;
  /** The message that a search found. */
  foundId?: string;
}

export function Messages({chat, foundId}: MessagesProps): ReactNode {
  const {haptics} = useServices();
  const thread = useAppSelector(state => selectThread(state, chat.id));
  const [heldId, setHeldId] = useState<string | null>(null);
  const hold = useCallback(
    (messageId: string) => {
      haptics.play('tap');
      setHeldId(messageId);
    },
    [haptics],
  );

  if (!thread) {
    return <SkeletonBubbles />;
  }
  if (thread.messages.length === 0) {
    return <EmptyState icon="chatbubble-ellipses" message="No messages yet. Say hello." />;
  }
  const held = thread.messages.find(message => message.id === heldId && !message.deletedAt);
  return (
    <View style={styles.fill}>
      <Timeline chat={chat} thread={thread} foundId={foundId} onHold={hold} />
      {held && <MessageSheet message={held} onClose={() => setHeldId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
