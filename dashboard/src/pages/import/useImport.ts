import {useState} from 'react';

import type {StaffImportResult, StaffRow} from '@earshot/protocol';

import {importRows} from '../../apis/staffImport';
import {useChange} from '../../hooks/useChange';

export interface ImportRun {
  status: 'idle' | 'pending' | 'error' | 'success';
  error: Error | null;
  rowsSent: number;
  /** Adds up over every attempt, since one that failed may have saved some batches. */
  saved: StaffImportResult;
  start: (rows: StaffRow[]) => void;
}

export function useImport(): ImportRun {
  const [rowsSent, setRowsSent] = useState(0);
  const [saved, setSaved] = useState<StaffImportResult>({invited: 0, updated: 0});

  function recordBatch({invited, updated}: StaffImportResult, sent: number): void {
    setSaved(before => ({invited: before.invited + invited, updated: before.updated + updated}));
    setRowsSent(sent);
  }

  const {status, error, mutate} = useChange({
    send: (rows: StaffRow[]) => importRows(rows, recordBatch),
  });
  return {status, error, rowsSent, saved, start: mutate};
}
