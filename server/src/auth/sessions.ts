import {createHash, randomBytes} from 'node:crypto';
import type {Transaction} from 'sequelize';

import {DAY_MS, type EmployeeStatus, HOUR_MS} from '@earshot/protocol';

import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import type {Caller} from './caller';

const TOKEN_BYTES = 32;
export const SESSION_IDLE_LIMIT_MS = 90 * DAY_MS;
const LAST_USED_PRECISION_MS = HOUR_MS;

interface FoundSession extends Caller {
  /** The token's hash, in hex. */
  id: string;
  status: EmployeeStatus;
  lastUsedAt: Date;
  revokedAt: Date | null;
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token, which is never seen again: only its hash is stored. */
export async function startSession(
  {db, clock}: Services,
  device: {employeeId: string; deviceName: string | null},
  transaction?: Transaction,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const now = new Date(clock.now());
  await db.Session.create(
    {...device, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now},
    {transaction},
  );
  return token;
}

const findSession = groupRead((db, tokenHashes) =>
  queryRows<FoundSession>(
    db,
    `SELECT hash AS id, s.id AS "sessionId", s.last_used_at AS "lastUsedAt",
            s.revoked_at AS "revokedAt", e.id AS "employeeId", e.company_id AS "companyId",
            e.role, e.status
     FROM unnest($tokenHashes::text[]) hash
     JOIN sessions s ON s.token_hash = decode(hash, 'hex')
     JOIN employees e ON e.id = s.employee_id`,
    {tokenHashes},
  ),
);

/** Refuses with 401 and a `SessionEndReason` as the code. */
export async function authenticate({db, clock}: Services, token: string): Promise<Caller> {
  const session = await findSession(db, hashToken(token).toString('hex'));
  if (session?.status === 'deactivated') {
    throw new Refusal(401, 'deactivated', 'Your account has been deactivated');
  }
  if (session?.revokedAt) {
    throw new Refusal(401, 'revoked', 'This device has been signed out');
  }
  // An unknown token reads as expired, so that restoring an old backup wipes no phone.
  if (!session || clock.now() - session.lastUsedAt.getTime() > SESSION_IDLE_LIMIT_MS) {
    throw new Refusal(401, 'expired', 'Sign in again to continue');
  }
  const {sessionId, employeeId, companyId, role, lastUsedAt} = session;
  if (clock.now() - lastUsedAt.getTime() > LAST_USED_PRECISION_MS) {
    await db.Session.update({lastUsedAt: new Date(clock.now())}, {where: {id: sessionId}});
  }
  return {sessionId, employeeId, companyId, role};
}
