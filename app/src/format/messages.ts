import type {IconName} from '../components/icons/Icon';
import type {ChatMessage} from '../messenger/types';
import {stopwatch} from './time';

interface MessageSummary {
  icon: IconName | null;
  text: string;
}

export const DELETED = {icon: 'ban', text: 'Message deleted'} as const;

/** A message of any kind in a few words. */
export function summaryOf(message: ChatMessage): MessageSummary {
  const words = message.body?.replace(/\s+/g, ' ').trim() ?? '';
  if (message.deletedAt) {
    return DELETED;
  }
  switch (message.kind) {
    case 'text':
      return {icon: null, text: words};
    case 'image':
      return {icon: 'image', text: words || 'Photo'};
    case 'video':
      return {icon: 'videocam', text: words || 'Video'};
    case 'audio':
      return {icon: 'musical-notes', text: message.payload.fileName};
    case 'voice_note':
      return {icon: 'mic', text: `Voice note, ${stopwatch(message.payload.durationMs ?? 0)}`};
    case 'document':
      return {icon: 'document-text', text: message.payload.fileName};
    case 'link':
      return {icon: 'link', text: words || message.payload.title || message.payload.url};
    case 'location':
      return {icon: 'location', text: words || 'Location'};
    case 'meeting':
      return {icon: 'calendar', text: message.payload.title};
    case 'contact':
      return {icon: 'person', text: message.payload.name};
    case 'system':
      return {icon: 'call', text: 'Missed call'};
  }
}
