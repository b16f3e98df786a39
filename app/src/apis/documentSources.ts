import {
  type CopiedFile,
  type DocumentSource,
  type FolderPage,
  type FolderQuery,
  MINUTE_MS,
  SOURCE_COPY_TIMEOUT_MS,
} from '@earshot/protocol';

import type {Http} from './http';

/** Longer than the server waits for the source, so that its reason arrives. */
const COPY_WAIT_MS = SOURCE_COPY_TIMEOUT_MS + MINUTE_MS;

export async function fetchSources(http: Http): Promise<DocumentSource[]> {
  const {data} = await http.get<{sources: DocumentSource[]}>('/document-sources');
  return data.sources;
}

export async function startSourceSignIn(http: Http, sourceId: string): Promise<string> {
  const {data} = await http.post<{url: string}>(`/document-sources/${sourceId}/sign-in`, {});
  return data.url;
}

export async function finishSourceSignIn(
  http: Http,
  sourceId: string,
  returnedUrl: string,
): Promise<boolean> {
  const path = `/document-sources/${sourceId}/sign-in`;
  const {data} = await http.put<{isSignedIn: boolean}>(path, {returnedUrl});
  return data.isSignedIn;
}

export async function signOutOfSource(http: Http, sourceId: string): Promise<void> {
  await http.delete(`/document-sources/${sourceId}/sign-in`);
}

export async function fetchFolderPage(
  http: Http,
  sourceId: string,
  params: FolderQuery,
): Promise<FolderPage> {
  const {data} = await http.get<FolderPage>(`/document-sources/${sourceId}/entries`, {params});
  return data;
}

export async function copySourceFile(
  http: Http,
  sourceId: string,
  fileId: string,
  signal: AbortSignal,
): Promise<CopiedFile> {
  const path = `/document-sources/${sourceId}/copies`;
  const {data} = await http.post<CopiedFile>(path, {fileId}, {signal, timeout: COPY_WAIT_MS});
  return data;
}
