import {type ReactNode, useEffect} from 'react';

import {useQuietChat} from '../../../alerts/useQuietChat';
import {useSession} from '../../../contexts/SessionContext';
import {selectChat} from '../../../redux/chatsSlice';
import {selectEmployee} from '../../../redux/directorySlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {NotInChat} from '../chats/components/NotInChat';
import {ClosedNotice} from './components/ClosedNotice';
import {Composer} from './components/Composer';
import {ConversationPage} from './components/ConversationPage';
import {Messages} from './components/Messages';

export function ConversationScreen({route}: ScreenProps<'Conversation'>): ReactNode {
  const {conversationId, messageId} = route.params;
  const {employeeId, messenger} = useSession();
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const peer = useAppSelector(state => (chat?.peerId ? selectEmployee(state, chat.peerId) : null));
  useQuietChat(conversationId);
  useEffect(
    () => messenger.threads.open(conversationId, messageId),
    [messenger, conversationId, messageId],
  );

  if (!chat) {
    return <NotInChat />;
  }

  // A group that the employee is out of stays for as long as it holds unsent messages.
  const isReachable = chat.memberIds.includes(employeeId) && peer?.status !== 'deactivated';
  return (
    <ConversationPage chat={chat} isReachable={isReachable}>
      <Messages key={messageId} chat={chat} foundId={messageId} />
      {isReachable ? <Composer chat={chat} /> : <ClosedNotice chat={chat} />}
    </ConversationPage>
  );
}
