import {createHmac, timingSafeEqual} from 'node:crypto';
import {Op, type Transaction} from 'sequelize';

import {CODE_LIFETIME_MS, CODE_RESEND_WAIT_MS, type CodeSent, SECOND_MS} from '@earshot/protocol';

import {deriveKey} from '../encryption/deriveKey';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {type PlannedSms, payForSms, sendPaidSms} from '../sms/budget';
import {codeText} from '../sms/wording';
import type {CodeRow} from './models';
import {type CodeOwner, beginTry, recordWrongTry} from './wrongTries';

/** Keyed, since whoever had a copy of the database could try all million plain hashes. */
function hashCode({settings}: Services, {scope, phoneE164}: CodeOwner, code: string): Buffer {
  const key = deriveKey(settings.masterKey, 'sms-codes');
  return createHmac('sha256', key).update(`${scope}:${phoneE164}:${code}`).digest();
}

/** Newest first. */
function findLiveCodes(
  {db, clock}: Services,
  owner: CodeOwner,
  transaction: Transaction,
): Promise<CodeRow[]> {
  return db.Code.findAll({
    where: {...owner, createdAt: {[Op.gt]: new Date(clock.now() - CODE_LIFETIME_MS)}},
    order: [['createdAt', 'DESC']],
    transaction,
  });
}

function resendWaitMs({clock}: Services, {createdAt}: CodeRow): number {
  return Math.max(createdAt.getTime() + CODE_RESEND_WAIT_MS - clock.now(), 0);
}

async function textCode(services: Services, sms: PlannedSms, row: CodeRow): Promise<void> {
  const code = services.makeCode();
  if (!(await sendPaidSms(services, sms, codeText(code)))) {
    await row.destroy();
    throw new Refusal(503, 'sms_failed', 'The code could not be sent. Try again in a moment.');
  }
  await row.update({codeHash: hashCode(services, row, code)});
}

/** Earlier codes stay good, in case their SMS is only slow. Within the wait, nothing is sent. */
export async function sendCode(services: Services, sms: PlannedSms): Promise<CodeSent> {
  const {db, clock} = services;
  const owner = {scope: sms.payer.id, phoneE164: sms.phoneE164};
  const {row, isNew} = await db.transaction(async transaction => {
    await beginTry(services, owner, transaction);
    const [latest] = await findLiveCodes(services, owner, transaction);
    if (latest && resendWaitMs(services, latest) > 0) {
      return {row: latest, isNew: false};
    }
    await payForSms(services, sms, transaction);
    const createdAt = new Date(clock.now());
    return {row: await db.Code.create({...owner, createdAt}, {transaction}), isNew: true};
  });
  if (isNew) {
    await textCode(services, sms, row);
  }
  return {resendAfterS: Math.ceil(resendWaitMs(services, row) / SECOND_MS)};
}

/** Runs `grant` if the code is right, and uses the code up unless `grant` throws. */
export async function redeemCode<T>(
  services: Services,
  {code, ...owner}: CodeOwner & {code: string},
  grant: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const {db} = services;
  const typedHash = hashCode(services, owner, code);
  const outcome = await db.transaction(async transaction => {
    const wrongSoFar = await beginTry(services, owner, transaction);
    const codes = await findLiveCodes(services, owner, transaction);
    if (!codes.some(({codeHash}) => codeHash && timingSafeEqual(codeHash, typedHash))) {
      const wrongTry = {count: wrongSoFar + 1, hasLiveCode: codes.length > 0};
      return recordWrongTry(services, owner, wrongTry, transaction);
    }
    await db.Code.destroy({where: owner, transaction});
    await db.WrongTries.destroy({where: owner, transaction});
    return grant(transaction);
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

export async function forgetOldCodes({db, clock}: Services): Promise<void> {
  const now = clock.now();
  await db.Code.destroy({where: {createdAt: {[Op.lte]: new Date(now - CODE_LIFETIME_MS)}}});
  await db.WrongTries.destroy({where: {expiresAt: {[Op.lte]: new Date(now)}}});
}
