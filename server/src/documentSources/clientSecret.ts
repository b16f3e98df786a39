import {seal, unseal} from '../encryption/cipher';
import type {SourceRow} from './models';

const contextOf = (sourceId: string): string => `source-secret:${sourceId}`;

export function sealClientSecret(
  companyKey: Buffer,
  sourceId: string,
  secret: string,
): Buffer | null {
  return secret ? seal(companyKey, contextOf(sourceId), secret) : null;
}

export function clientSecretOf(
  companyKey: Buffer,
  {id, sealedClientSecret}: SourceRow,
): string | null {
  return sealedClientSecret && unseal(companyKey, contextOf(id), sealedClientSecret).toString();
}
