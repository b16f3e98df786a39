import type {Storage} from 'redux-persist';

import type {AlertsDevice} from './alerts/types';
import type {AudioDevice} from './audio/types';
import type {CardsDevice} from './cards/types';
import type {MediaDevice} from './media/types';
import type {PlacesDevice} from './places/types';
import type {SignInDevice} from './signIn/types';
import type {
  BrowserSheet,
  Clipboard,
  Clock,
  CrashReports,
  Foreground,
  Haptics,
  Network,
  Permissions,
  Random,
  SecureStore,
  Sqlite,
  Toast,
} from './types';

/** Everything that needs a phone or an outside party. Each entry point hands in its own. */
export interface Services {
  /** An origin, with no trailing slash. */
  serverUrl: string;
  openWebSocket(url: string): WebSocket;
  alerts: AlertsDevice;
  audio: AudioDevice;
  browserSheet: BrowserSheet;
  cards: CardsDevice;
  clipboard: Clipboard;
  clock: Clock;
  crashReports: CrashReports;
  foreground: Foreground;
  haptics: Haptics;
  media: MediaDevice;
  network: Network;
  permissions: Permissions;
  places: PlacesDevice;
  random: Random;
  secureStore: SecureStore;
  settingsStorage: Storage;
  signIn: SignInDevice;
  sqlite: Sqlite;
  toast: Toast;
}
