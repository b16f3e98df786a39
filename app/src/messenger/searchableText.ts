import type {Message} from '@earshot/protocol';

function wordsInPayload({kind, payload}: Message): (string | null | undefined)[] {
  switch (kind) {
    case 'audio':
    case 'document':
      return [payload.fileName];
    case 'link':
      return [payload.title, payload.url];
    case 'meeting':
      return [payload.title, payload.place, payload.note];
    case 'contact':
      return [payload.name, payload.company, payload.email, ...payload.phones];
    default:
      return [];
  }
}

/** The words that a person can see on a message, and so may search for. */
export function searchableText(message: Message): string {
  return [message.body, ...wordsInPayload(message)].join(' ');
}
