import {AESEncryptionKey, AESKeySize, randomUUID} from 'expo-crypto';

import type {Random} from './types';

export const random: Random = {
  uuid: randomUUID,
  async key() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('hex');
  },
};
