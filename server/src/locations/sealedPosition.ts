import type {Position} from '@earshot/protocol';

import {seal, unseal} from '../encryption/cipher';

export function sealPosition(key: Buffer, employeeId: string, position: Position): Buffer {
  return seal(key, `location:${employeeId}`, JSON.stringify(position));
}

export function unsealPosition(key: Buffer, employeeId: string, sealed: Buffer): Position {
  return JSON.parse(unseal(key, `location:${employeeId}`, sealed).toString());
}
