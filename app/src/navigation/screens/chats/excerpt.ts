import {foldForSearch} from '@earshot/protocol';

const WORDS_IN_ROW = 5;
const WORDS_BEFORE_MATCH = 2;

/** The text from just before what was searched for, so that the match fits in a row. */
export function excerptAround(text: string, query: string): string {
  const [sought = ''] = foldForSearch(query).split(' ');
  const words = text.split(' ');
  const match = words.findIndex(word => foldForSearch(word).includes(sought));
  return match < WORDS_IN_ROW ? text : `…${words.slice(match - WORDS_BEFORE_MATCH).join(' ')}`;
}
