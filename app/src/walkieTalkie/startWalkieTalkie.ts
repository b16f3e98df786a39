import type {SessionCore} from '../session/sessionCore';

export type WalkieTalkie = object;

export async function startWalkieTalkie(_core: SessionCore): Promise<WalkieTalkie> {
  return {};
}
