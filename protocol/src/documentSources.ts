import {z} from 'zod';

import type {MediaPayload} from './attachments';
import {type Instant, nameField} from './fields';
import {MINUTE_MS} from './limits';

/** Where the server sends the browser sheet once a source has answered a sign-in. */
export const SOURCE_RETURN_URL = 'earshot://document-source';
export const SOURCE_COPY_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_VALUE_CHARACTERS = 4000;

const SOURCE_KINDS = ['webdav', 'cmis'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

const valueField = z
  .string()
  .max(MAX_VALUE_CHARACTERS, `Use at most ${MAX_VALUE_CHARACTERS} characters`)
  .regex(/^[^\0\p{Cs}]*$/u, 'This holds a character that cannot be used');

const addressField = valueField
  .trim()
  .pipe(z.url({protocol: /^https?$/, error: 'Enter a full address, starting with https://'}))
  .refine(url => !/^\w+:\/\/[^/]*@/.test(url), 'Leave the user name and password out');

/** `POST /admin/document-sources` and `PUT /admin/document-sources/:id` */
export const sourceSettings = z.object({
  name: nameField,
  kind: z.enum(SOURCE_KINDS),
  address: addressField,
  authorizationUrl: addressField,
  tokenUrl: addressField,
  clientId: valueField.trim().min(1, 'Enter the client ID'),
  /** Blank keeps the saved one, if there is one. */
  clientSecret: valueField.trim().default(''),
  scope: valueField.trim().default(''),
});
export type SourceSettings = z.infer<typeof sourceSettings>;

export interface AdminDocumentSource extends Omit<SourceSettings, 'clientSecret'> {
  id: string;
  hasClientSecret: boolean;
}

/** `GET /admin/document-sources` */
export interface AdminDocumentSources {
  sources: AdminDocumentSource[];
  /** What the administrator registers with each source. */
  redirectUri: string;
}

/** A source as an employee sees it. */
export interface DocumentSource {
  id: string;
  name: string;
  kind: SourceKind;
  isSignedIn: boolean;
}

/** `PUT /document-sources/:id/sign-in` */
export const sourceSignInAnswer = z.object({returnedUrl: z.url()});

/** `GET /document-sources/:id/entries`. With no folder, the top one. */
export const folderQuery = z.object({
  folderId: valueField.min(1).optional(),
  offset: z.coerce.number().int().nonnegative().default(0),
});
export type FolderQuery = z.infer<typeof folderQuery>;

export interface SourceFolder {
  type: 'folder';
  id: string;
  name: string;
}

export interface SourceFile {
  type: 'file';
  id: string;
  name: string;
  mime: string;
  sizeBytes: number | null;
  modifiedAt: Instant | null;
}

export type SourceEntry = SourceFolder | SourceFile;

export interface FolderPage {
  entries: SourceEntry[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `POST /document-sources/:id/copies` */
export const copyRequest = z.object({fileId: valueField.min(1)});

export interface CopiedFile {
  attachmentId: string;
  payload: MediaPayload;
}
