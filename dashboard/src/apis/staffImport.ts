import {type UseQueryOptions, keepPreviousData} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';

import {
  IMPORT_BATCH_ROWS,
  type StaffFileQuery,
  type StaffImportResult,
  type StaffPreview,
  type StaffRow,
} from '@earshot/protocol';

import {http} from './http';

/** A chosen file's contents, kept so that editing the file on disk cannot change a preview. */
export interface StaffUpload {
  name: string;
  bytes: ArrayBuffer;
}

function uploadConfig(upload: StaffUpload, choices: StaffFileQuery): AxiosRequestConfig {
  return {
    headers: {'Content-Type': 'application/octet-stream'},
    params: {...choices, fileName: upload.name, columns: choices.columns?.join(',')},
  };
}

export function previewQuery(
  upload: StaffUpload,
  choices: StaffFileQuery,
): UseQueryOptions<StaffPreview> {
  return {
    queryKey: ['staffPreview', upload.name, choices],
    queryFn: async () => {
      const config = uploadConfig(upload, choices);
      return (
        await http.post<StaffPreview>('/admin/employees/import/preview', upload.bytes, config)
      ).data;
    },
    placeholderData: keepPreviousData,
    // The file is uploaded again only when a choice changes, and no preview outlives its page.
    staleTime: 'static',
    gcTime: 0,
  };
}

export async function fetchRowsToFix(upload: StaffUpload, choices: StaffFileQuery): Promise<Blob> {
  const config: AxiosRequestConfig = {...uploadConfig(upload, choices), responseType: 'blob'};
  return (await http.post<Blob>('/admin/employees/import/problems', upload.bytes, config)).data;
}

/** Safe to repeat after a failure: a row that was already imported changes nothing. */
export async function importRows(
  rows: StaffRow[],
  onBatch: (result: StaffImportResult, rowsSent: number) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += IMPORT_BATCH_ROWS) {
    const batch = rows
      .slice(start, start + IMPORT_BATCH_ROWS)
      .map(({fullName, phoneE164, jobTitle, team}) => ({fullName, phoneE164, jobTitle, team}));
    const {data} = await http.post<StaffImportResult>('/admin/employees/import', {rows: batch});
    onBatch(data, start + batch.length);
  }
}
