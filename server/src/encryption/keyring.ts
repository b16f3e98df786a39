import {randomBytes} from 'node:crypto';
import type {Transaction} from 'sequelize';

import type {Db} from '../db/openDatabase';
import {KEY_BYTES, seal, unseal} from './cipher';

export function wrapKey(masterKey: Buffer, companyId: string, key: Buffer): Buffer {
  return seal(masterKey, `company:${companyId}`, key);
}

export function unwrapKey(masterKey: Buffer, companyId: string, wrappedKey: Buffer): Buffer {
  return unseal(masterKey, `company:${companyId}`, wrappedKey);
}

/** Each company's key. The database holds them only wrapped by the operator's master key. */
export class Keyring {
  private readonly unwrapped = new Map<string, Buffer>();

  constructor(
    private readonly db: Db,
    private readonly masterKey: Buffer,
  ) {}

  newWrappedKey(companyId: string): Buffer {
    return wrapKey(this.masterKey, companyId, randomBytes(KEY_BYTES));
  }

  /** Inside a transaction, pass it in: waiting for a second connection could exhaust the pool. */
  async forCompany(companyId: string, transaction?: Transaction): Promise<Buffer> {
    const known = this.unwrapped.get(companyId);
    if (known) {
      return known;
    }
    const company = await this.db.Company.findByPk(companyId, {transaction, rejectOnEmpty: true});
    const key = unwrapKey(this.masterKey, companyId, company.wrappedKey);
    this.unwrapped.set(companyId, key);
    return key;
  }
}
