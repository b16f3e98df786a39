import type {FileStore} from './fileStore';

export function createDiskFileStore(folder: string): FileStore {
  return {folder};
}
