import {randomInt} from 'node:crypto';

import {CODE_DIGITS} from '@earshot/protocol';

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}
