import {UNKNOWN_CURSOR} from '@earshot/protocol';

import {Refusal} from '../refusal';

export interface SyncCursor {
  /** The phone has every change up to this place, or will once its first sync is over. */
  seq: number;
  /** A first sync goes back in time, and has still to bring the messages before this place. */
  beforeSeq?: number;
}

export interface DirectoryCursor {
  seq: number;
  /** Many employees can share a place. This is the last of them that the phone has. */
  employeeId?: string;
}

const SYNC_CURSOR = /^(\d{1,15})(?:\.(\d{1,15}))?$/;
const DIRECTORY_CURSOR = /^(\d{1,15})(?:\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

function partsOf(cursor: string, format: RegExp, latestSeq: number): [seq: number, rest?: string] {
  const [, seq, rest] = format.exec(cursor) ?? [];
  if (seq === undefined || Number(seq) > latestSeq) {
    throw new Refusal(400, UNKNOWN_CURSOR, 'This server did not give that cursor. Start afresh.');
  }
  return [Number(seq), rest];
}

export function writeCursor(seq: number, rest?: number | string): string {
  return rest === undefined ? `${seq}` : `${seq}.${rest}`;
}

export function readSyncCursor(cursor: string, latestSeq: number): SyncCursor {
  const [seq, beforeSeq] = partsOf(cursor, SYNC_CURSOR, latestSeq);
  return {seq, beforeSeq: beforeSeq === undefined ? undefined : Number(beforeSeq)};
}

export function readDirectoryCursor(cursor: string, latestSeq: number): DirectoryCursor {
  const [seq, employeeId] = partsOf(cursor, DIRECTORY_CURSOR, latestSeq);
  return {seq, employeeId};
}
