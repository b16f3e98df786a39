import type {SessionCore} from '../session/sessionCore';

export type Media = object;

export async function startMedia(_core: SessionCore): Promise<Media> {
  return {};
}
