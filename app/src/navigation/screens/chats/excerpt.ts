import {foldForSearch} from '../../../messenger/foldForSearch';

const WORDS_BEFORE_MATCH = 2;

/** The text from just before what was searched for, so that the match fits in a row. */
export function excerptAround(text: string, query: string): string {
  const [sought = ''] = foldForSearch(query).split(' ');
  const words = text.split(' ');
  const start = words.findIndex(word => foldForSearch(word).includes(sought)) - WORDS_BEFORE_MATCH;
  return start > 0 ? `…${words.slice(start).join(' ')}` : text;
}
