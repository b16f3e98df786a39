import type {ReactNode} from 'react';

import type {ChatMessage} from '../../../../messenger/types';
import {MediaContent} from '../../media/components/MediaContent';
import {SummaryContent} from './SummaryContent';

interface MessageContentProps {
  message: ChatMessage;
  isOwn: boolean;
  onLongPress?(): void;
}

/** What each kind of message shows above its text. */
export function MessageContent({message, isOwn, onLongPress}: MessageContentProps): ReactNode {
  if (message.deletedAt) {
    return <SummaryContent message={message} color="slate" />;
  }
  switch (message.kind) {
    case 'image':
    case 'video':
    case 'audio':
    case 'voice_note':
    case 'document':
      return <MediaContent message={message} isOwn={isOwn} onLongPress={onLongPress} />;
    case 'link':
    case 'location':
    case 'meeting':
    case 'contact':
      return <SummaryContent message={message} color={isOwn ? 'onFill' : 'ink'} />;
    case 'text':
    case 'system':
      return null;
  }
}
