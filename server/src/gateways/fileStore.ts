export interface FileStore {
  folder: string;
}
