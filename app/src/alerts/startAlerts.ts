import type {SessionCore} from '../session/sessionCore';

export type Alerts = object;

export async function startAlerts(_core: SessionCore): Promise<Alerts> {
  return {};
}
