import type {Services} from '../device/services';
import type {SessionCore} from '../session/sessionCore';

/** The part of a session that a call in progress runs on. */
export interface CallCore extends Pick<SessionCore, 'socket' | 'store' | 'onClose'> {
  services: Pick<Services, 'audio' | 'clock'>;
}
