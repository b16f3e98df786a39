import type {Response} from 'undici';

import type {AttachmentSource, FolderPage, FolderQuery, SourceEntry} from '@earshot/protocol';

import type {SourceRequest} from './guardedFetch';

export const PAGE_SIZE = 100;

/** Makes a request as the employee. `read` is given successful answers only. */
export type Ask = <T>(
  request: SourceRequest,
  read: (response: Response) => Promise<T>,
) => Promise<T>;

/** The files that one employee can see at one source, whichever protocol it speaks. */
export interface Library {
  attachmentSource: AttachmentSource;
  list(query: FolderQuery): Promise<FolderPage>;
  /** The entry is null for what is neither a folder nor a file. */
  find(id: string): Promise<{entry: SourceEntry | null; contentUrl: URL}>;
}
