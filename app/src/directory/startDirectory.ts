import type {SessionCore} from '../session/sessionCore';

export type Directory = object;

export async function startDirectory(_core: SessionCore): Promise<Directory> {
  return {};
}
