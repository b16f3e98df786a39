import {type ReactNode, useEffect} from 'react';

import {useSession} from '../../../contexts/SessionContext';
import {selectChat} from '../../../redux/chatsSlice';
import {selectEmployee} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {NotInChat} from '../chats/components/NotInChat';
import {Composer} from './components/Composer';
import {ConversationPage} from './components/ConversationPage';
import {DeactivatedNotice} from './components/DeactivatedNotice';
import {Messages} from './components/Messages';

export function ConversationScreen({route}: ScreenProps<'Conversation'>): ReactNode {
  const {conversationId, messageId} = route.params;
  const {threads} = useSession().messenger;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const peer = useAppSelector(state => (chat?.peerId ? selectEmployee(state, chat.peerId) : null));
  useEffect(() => threads.open(conversationId, messageId), [threads, conversationId, messageId]);

  if (!chat) {
    return <NotInChat />;
  }

  const isReachable = peer?.status !== 'deactivated';
  return (
    <ConversationPage chat={chat} isReachable={isReachable}>
      <Messages key={messageId} chat={chat} foundId={messageId} />
      {isReachable ? <Composer chat={chat} /> : <DeactivatedNotice />}
    </ConversationPage>
  );
}
