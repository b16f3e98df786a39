import path from 'node:path';

export function projectPath(...segments: string[]): string {
  return path.join(import.meta.dirname, '../..', ...segments);
}
