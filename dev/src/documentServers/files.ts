import path from 'node:path';

export interface StoredFile {
  mime: string;
  content: Buffer;
}

/** By path, such as `/Safety/Rules.txt`. A folder exists for as long as a file is in it. */
export type Files = Map<string, StoredFile>;

export interface Item {
  path: string;
  name: string;
  /** Left out for a folder. */
  file?: StoredFile;
}

export const MODIFIED_AT = new Date('2026-11-16T09:30:00Z');

function pathsBelow(files: Files, folder: string): string[] {
  const prefix = path.posix.join(folder, '/');
  return [...files.keys()]
    .filter(each => each.startsWith(prefix))
    .map(each => each.slice(prefix.length));
}

function toItem(files: Files, itemPath: string): Item {
  return {path: itemPath, name: path.posix.basename(itemPath), file: files.get(itemPath)};
}

export function itemAt(files: Files, itemPath: string): Item | null {
  const exists = itemPath === '/' || files.has(itemPath) || pathsBelow(files, itemPath).length > 0;
  return exists ? toItem(files, itemPath) : null;
}

export function itemsIn(files: Files, folder: string): Item[] {
  const names = new Set(pathsBelow(files, folder).map(each => each.replace(/\/.*/, '')));
  return [...names].sort().map(name => toItem(files, path.posix.join(folder, name)));
}
