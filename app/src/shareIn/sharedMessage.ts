import {type LinkPayload, linkPayload, tidyLine} from '@earshot/protocol';

import type {OutgoingMessage} from '../messenger/types';

const WEB_ADDRESSES = /https?:\/\/\S+/gi;
/** What apps put between a page's title and its address. */
const SEPARATORS = /^[-–—|:] | [-–—|]$|:$/g;

/** Browsers share an address alone or beside its page's title. Anything more is a text. */
export function linkIn(shared: string): LinkPayload | null {
  const text = shared.trim();
  const [url, ...others] = new Set(text.match(WEB_ADDRESSES));
  if (!url || others.length > 0 || !(text.startsWith(url) || text.endsWith(url))) {
    return null;
  }
  const title = tidyLine(text.replaceAll(url, '')).replace(SEPARATORS, '');
  return linkPayload.safeParse({url, title}).data ?? null;
}

export function sharedMessage(
  conversationId: string,
  text: string,
  comment: string,
): OutgoingMessage {
  const link = linkIn(text);
  return link
    ? {conversationId, kind: 'link', payload: link, body: comment.trim() || null}
    : {conversationId, kind: 'text', body: joinParagraphs(comment, text)};
}

export function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs
    .map(paragraph => paragraph.trim())
    .filter(Boolean)
    .join('\n\n');
}
