import type {SessionCore} from '../session/sessionCore';
import {followColleagues} from './followColleagues';
import {OwnSharing} from './ownSharing';

export interface LocationSharing {
  /** Shares from now for this long, or until turned off if null. It needs the permission. */
  start(durationMs: number | null): Promise<void>;
  /** Takes effect on the phone at once, and on the server as soon as it is in reach. */
  stop(): Promise<void>;
  reloadMap(): void;
}

export async function startLocationSharing(core: SessionCore): Promise<LocationSharing> {
  const own = new OwnSharing(core);
  await own.restore();
  return {
    start: durationMs => own.start(durationMs),
    stop: () => own.stop(),
    reloadMap: followColleagues(core),
  };
}
