import {UNKNOWN_CURSOR} from '@earshot/protocol';

import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import {Refusal} from '../refusal';
import type {Services} from '../services';

/** How far a company's changes have got. */
export interface Head {
  /** Every change up to this seq has been committed. */
  seq: number;
  /** PostgreSQL's own id for the counters' table. Restoring a dump changes it, which voids cursors. */
  epoch: string;
}

export interface SyncCursor {
  /** The phone has every change up to this seq, or will once its first sync is over. */
  seq: number;
  /** A first sync goes back in time, and has still to bring the messages before this seq. */
  beforeSeq?: number;
}

export interface DirectoryCursor {
  seq: number;
  /** Many employees can share a seq. This is the last of them that the phone has. */
  employeeId?: string;
}

const SYNC_CURSOR = /^(\d+)\.(\d{1,16})(?:\.(\d{1,16}))?$/;
const DIRECTORY_CURSOR = /^(\d+)\.(\d{1,16})(?:\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

const findHead = groupRead((db, companyIds) =>
  queryRows<{id: string; seq: string | null; epoch: number}>(
    db,
    `SELECT id, (SELECT last_seq FROM change_counters WHERE company_id = id) AS seq,
            'change_counters'::regclass::oid AS epoch
     FROM unnest($companyIds::uuid[]) id`,
    {companyIds},
  ),
);

export async function readHead({db}: Services, companyId: string): Promise<Head> {
  const head = await findHead(db, companyId);
  return {seq: Number(head?.seq ?? 0), epoch: String(head?.epoch)};
}

function partsOf(cursor: string, format: RegExp, head: Head): [seq: number, rest?: string] {
  const [, epoch, seq, rest] = format.exec(cursor) ?? [];
  if (epoch !== head.epoch || Number(seq) > head.seq) {
    throw new Refusal(400, UNKNOWN_CURSOR, 'This server did not give that cursor. Start afresh.');
  }
  return [Number(seq), rest];
}

export function writeCursor({epoch}: Head, seq: number, rest?: number | string): string {
  return rest === undefined ? `${epoch}.${seq}` : `${epoch}.${seq}.${rest}`;
}

export function readSyncCursor(cursor: string, head: Head): SyncCursor {
  const [seq, beforeSeq] = partsOf(cursor, SYNC_CURSOR, head);
  return {seq, beforeSeq: beforeSeq === undefined ? undefined : Number(beforeSeq)};
}

export function readDirectoryCursor(cursor: string, head: Head): DirectoryCursor {
  const [seq, employeeId] = partsOf(cursor, DIRECTORY_CURSOR, head);
  return {seq, employeeId};
}
