import {z} from 'zod';

import {nameField, optionalLineField} from './fields';
import {countryField, phoneE164Field} from './phoneNumber';

export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const IMPORT_TOO_LARGE = `A staff list is limited to ${MAX_IMPORT_MB} MB. Remove the sheets, columns and pictures that are not needed.`;
export const MAX_IMPORT_ROWS = 10_000;
/** A preview is confirmed this many rows at a time, which is what lets the dashboard show progress. */
export const IMPORT_BATCH_ROWS = 500;

export const STAFF_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'phone',
  'jobTitle',
  'team',
] as const;
export type StaffField = (typeof STAFF_FIELDS)[number];

/** What each column holds, in order, with a gap for one to ignore: `fullName,,phone`. */
const columnFieldsField = z
  .string()
  .transform(list => list.split(',').map(field => field || null))
  .pipe(z.array(z.enum(STAFF_FIELDS).nullable()))
  .refine(
    fields => fields.every((field, index) => !field || fields.indexOf(field) === index),
    'Choose one column for each detail',
  );

/** The query of `POST /admin/employees/import/preview`, whose body is the file. */
export const staffFileQuery = z.object({
  fileName: z.string().max(255).optional(),
  country: countryField.optional(),
  sheet: z.string().max(255).optional(),
  columns: columnFieldsField.optional(),
});
export type StaffFileQuery = z.output<typeof staffFileQuery>;

export interface StaffColumn {
  title: string;
  example: string;
  field: StaffField | null;
}

export interface StaffRow {
  /** As a spreadsheet numbers it. */
  row: number;
  fullName: string;
  phoneAsTyped: string;
  phoneE164: string | null;
  jobTitle: string | null;
  team: string | null;
  problem?: string;
}

export type StaffChanges = Partial<Record<'fullName' | 'jobTitle' | 'team', string>>;
export type ImportOutcome = 'invite' | 'update' | 'unchanged' | 'fix';

export interface StaffPreviewRow extends StaffRow {
  outcome: ImportOutcome;
  changes?: StaffChanges;
  /** An import never lets a deactivated employee back in. */
  staysDeactivated?: true;
}

export interface StaffPreview {
  country: string;
  /** The sheet that was read, among a workbook's `sheets`. A CSV file has one, with no name. */
  sheet: string;
  sheets: string[];
  columns: StaffColumn[];
  rows: StaffPreviewRow[];
}

const importedPerson = z.object({
  fullName: nameField,
  phoneE164: phoneE164Field,
  jobTitle: optionalLineField,
  team: optionalLineField,
});
export type ImportedPerson = z.output<typeof importedPerson>;

/** `POST /admin/employees/import` */
export const staffImportRequest = z.object({
  rows: z
    .array(z.unknown())
    .max(IMPORT_BATCH_ROWS, `Send at most ${IMPORT_BATCH_ROWS} rows at a time`)
    .pipe(z.array(importedPerson))
    .refine(
      rows => new Set(rows.map(row => row.phoneE164)).size === rows.length,
      'Two rows have the same number',
    ),
});

export interface StaffImportResult {
  invited: number;
  updated: number;
}
