export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970, as this phone has it. */
  now(): number;
  /** Android holds timers back while the app is in the background. */
  after(delayMs: number, run: () => void): Cancel;
}

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlQueries {
  /** Runs one statement, with `?` for each value. */
  run(sql: string, values?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlQueries {
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** The app's one database. */
export interface Sqlite {
  open(keyHex: string): Promise<SqlConnection>;
  /** Deletes the file, if there is one. It must be closed. */
  erase(): Promise<void>;
}

export interface Random {
  uuid(): string;
  /** 256 random bits as hex. */
  key(): Promise<string>;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface Network {
  /** Reports the present state soon, and then each change. */
  subscribe(listener: (state: NetworkState) => void): Cancel;
}

export interface Foreground {
  isInFront(): boolean;
  subscribe(listener: (isInFront: boolean) => void): Cancel;
}

export type PermissionKind =
  | 'notifications'
  | 'microphone'
  | 'camera'
  | 'location'
  | 'backgroundLocation'
  | 'calendar'
  | 'contacts';

export interface Permissions {
  has(kind: PermissionKind): Promise<boolean>;
  /** Shows the system's question, unless it has been answered for good. */
  request(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}

export type HapticKind = 'tap' | 'thud' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface Toast {
  show(text: string): void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface BrowserSheet {
  /** Returns the address that the page returned to, or null if the sheet was dismissed. */
  signIn(url: string, returnUrl: string): Promise<string | null>;
}

export interface CrashReports {
  /** For a fault that the app carried on from. */
  report(error: unknown): void;
}
