const KB = 1024;
const MB = 1024 * KB;

/** "1 KB", "412 KB", "3.2 MB" or "48 MB", counted as the 100 MB limit is. */
export function fileSize(bytes: number): string {
  if (bytes < 1000 * KB) {
    return `${Math.ceil(bytes / KB)} KB`;
  }
  return `${(bytes / MB).toFixed(bytes < 10 * MB ? 1 : 0)} MB`;
}
