import {hkdfSync} from 'node:crypto';

import {KEY_BYTES} from './cipher';

export function deriveKey(parentKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', parentKey, '', purpose, KEY_BYTES));
}
