import type {SessionCore} from '../session/sessionCore';

export type Calls = object;

export async function startCalls(_core: SessionCore): Promise<Calls> {
  return {};
}
