import type {Transaction} from 'sequelize';

import {seal, unseal} from '../encryption/cipher';
import type {Services} from '../services';
import type {CredentialRow, SourceRow} from './models';
import {SignInNeeded} from './refusals';
import type {Tokens} from './tokenEndpoint';

/** One employee at one source. */
export interface Account {
  source: SourceRow;
  employeeId: string;
}

export interface Credential extends Tokens {
  sealedTokens: Buffer;
}

export function rowOf({
  source,
  employeeId,
}: Account): Pick<CredentialRow, 'employeeId' | 'sourceId' | 'sourceRevision'> {
  return {employeeId, sourceId: source.id, sourceRevision: source.revision};
}

function contextOf({source, employeeId}: Account): string {
  return `source-tokens:${source.id}:${employeeId}`;
}

export async function sealTokens(
  {keys}: Services,
  account: Account,
  tokens: Tokens,
): Promise<Buffer> {
  const key = await keys.forCompany(account.source.companyId);
  return seal(key, contextOf(account), JSON.stringify(tokens));
}

export async function readCredential({db, keys}: Services, account: Account): Promise<Credential> {
  const row = await db.SourceCredential.findOne({where: rowOf(account)});
  if (!row) {
    throw new SignInNeeded();
  }
  const key = await keys.forCompany(account.source.companyId);
  const tokens: Tokens = JSON.parse(unseal(key, contextOf(account), row.sealedTokens).toString());
  return {...tokens, sealedTokens: row.sealedTokens};
}

/** Keeps nothing if the employee was deactivated, or the source changed, during the sign-in. */
export async function saveCredential(
  services: Services,
  account: Account,
  tokens: Tokens,
): Promise<void> {
  const {db} = services;
  const {id, revision} = account.source;
  const sealedTokens = await sealTokens(services, account, tokens);
  await db.transaction(async transaction => {
    const held = {transaction, lock: transaction.LOCK.SHARE};
    const employee = await db.Employee.findOne({
      where: {id: account.employeeId, status: 'active'},
      ...held,
    });
    const source = await db.DocumentSource.findOne({where: {id, revision}, ...held});
    if (!employee || !source) {
      throw new SignInNeeded();
    }
    await db.SourceCredential.upsert(
      {...rowOf(account), sealedTokens, refreshingUntil: null},
      {transaction},
    );
  });
}

export async function forgetCredential({db}: Services, account: Account): Promise<void> {
  await db.SourceCredential.destroy({where: rowOf(account)});
}

export async function forgetCredentialsOf(
  {db}: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  await db.SourceCredential.destroy({where: {employeeId}, transaction});
}
