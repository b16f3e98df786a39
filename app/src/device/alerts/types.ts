import type {PushDevice, Subject} from '@earshot/protocol';

import type {Cancel} from '../types';
import type {Inbox} from './inbox';

/** One notification. Its words are plain text. */
export interface Notice {
  subject: Subject;
  title: string;
  subtitle?: string;
  /** Oldest first. */
  lines: string[];
  /** `unnoticed` changes the words of one that is showing, without calling for attention again. */
  arrival: 'sounding' | 'silent' | 'unnoticed';
}

export interface Press {
  subject: Subject;
  action: 'open' | 'accept' | 'decline' | 'end';
}

export interface Tray {
  /** Replaces any notice about the same subject. */
  show(notice: Notice): Promise<void>;
  cancel(subject: Subject): Promise<void>;
  cancelAll(): Promise<void>;
  /** With those that pushes and earlier runs of the app have left. */
  list(): Promise<Subject[]>;
  setBadge(count: number): Promise<void>;
}

export type Job = 'connection' | 'listening' | 'call' | 'microphone';

export interface Duty {
  jobs: Job[];
  title: string;
  body: string;
  /** The call that its End button ends. */
  callId?: string;
}

/** Keeps the app running on Android, which lets it start only while the app can be seen. */
export interface ForegroundService {
  run(duty: Duty): Promise<void>;
  stop(): Promise<void>;
}

export type PushToken = Pick<PushDevice, 'platform' | 'token'>;

export interface SystemPush {
  /** Null where the system has none to give. */
  readToken(): Promise<PushToken | null>;
  received: Inbox<Subject>;
}

/** Android's window over the lock screen, which shows a call and nothing else. */
export interface CallWindow {
  isInFront(): boolean;
  subscribe(listener: () => void): Cancel;
  close(): void;
  /** The system asks for the phone to be unlocked first. */
  leaveForApp(): Promise<void>;
}

export interface AlertsDevice {
  tray: Tray;
  presses: Inbox<Press>;
  service: ForegroundService;
  push: SystemPush;
  callWindow: CallWindow;
}
