import type {ReactNode} from 'react';

import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import type {Chat} from '../../../../messenger/types';
import {GroupAvatar} from './GroupAvatar';

interface ChatAvatarProps {
  chat: Chat;
}

export function ChatAvatar({chat}: ChatAvatarProps): ReactNode {
  return chat.peerId ? (
    <PersonAvatar employeeId={chat.peerId} showsPresence />
  ) : (
    <GroupAvatar isBusinessGroup={chat.kind === 'business_group'} />
  );
}
