import type {SessionCore} from '../session/sessionCore';

export type LocationSharing = object;

export async function startLocationSharing(_core: SessionCore): Promise<LocationSharing> {
  return {};
}
