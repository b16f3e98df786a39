import type {Http} from '../apis/http';
import type {Services} from '../device/services';
import type {AppStore} from '../redux/store';
import type {Socket} from '../socket/socket';
import type {Database} from '../storage/database';

/** What each part of a signed-in session is started with. */
export interface SessionCore {
  employeeId: string;
  services: Services;
  store: AppStore;
  http: Http;
  socket: Socket;
  db: Database;
  /** For work that nobody waits for: a fault in it is reported, and a failed request is not. */
  inBackground(work: Promise<unknown>): void;
  /** Clean-ups run last first, after the socket has closed and before the database does. */
  onClose(cleanUp: () => unknown): void;
}
