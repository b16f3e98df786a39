import type {ReactNode} from 'react';

import type {ChatMessage} from '../../../../messenger/types';
import {ContactCard} from '../../cards/components/ContactCard';
import {LinkCard} from '../../cards/components/LinkCard';
import {LocationCard} from '../../cards/components/LocationCard';
import {MeetingCard} from '../../cards/components/MeetingCard';
import {MediaContent} from '../../media/components/MediaContent';
import {DeletedContent} from './DeletedContent';

interface MessageContentProps {
  message: ChatMessage;
  isOwn: boolean;
  onLongPress?(): void;
}

/** What each kind of message shows above its text. */
export function MessageContent({message, ...props}: MessageContentProps): ReactNode {
  if (message.deletedAt) {
    return <DeletedContent />;
  }
  switch (message.kind) {
    case 'image':
    case 'video':
    case 'audio':
    case 'voice_note':
    case 'document':
      return <MediaContent message={message} {...props} />;
    case 'link':
      return <LinkCard message={message} {...props} />;
    case 'location':
      return <LocationCard message={message} {...props} />;
    case 'meeting':
      return <MeetingCard message={message} {...props} />;
    case 'contact':
      return <ContactCard message={message} {...props} />;
    case 'text':
    case 'system':
      return null;
  }
}
