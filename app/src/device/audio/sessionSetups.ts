import type {SessionOptions} from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import {RING_TIMEOUT_MS, SECOND_MS} from '@earshot/protocol';

import type {SessionUse} from './types';

interface SessionSetup {
  /** Absent where the ringtone has the session to itself. */
  options?: SessionOptions;
  /** Absent where starting InCallManager takes the focus, or where other apps keep it. */
  needsAndroidFocus?: boolean;
  inCallManager?: {start(): void; stop(): void};
}

// The pattern is played once, so it spells out the whole ring: a second on, a second off.
const RING_VIBRATION_MS = [0, ...Array<number>(RING_TIMEOUT_MS / SECOND_MS).fill(SECOND_MS)];
const RING_UNTIL_STOPPED = -1;

export const SESSION_SETUPS: Record<SessionUse, SessionSetup> = {
  call: {
    options: {
      iosCategory: 'playAndRecord',
      iosMode: 'voiceChat',
      iosOptions: ['allowBluetoothHFP'],
    },
    inCallManager: {
      start: () => InCallManager.start({media: 'audio'}),
      stop: () => InCallManager.stop(),
    },
  },
  ringing: {
    inCallManager: {
      start: () =>
        InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION_MS, 'default', RING_UNTIL_STOPPED),
      stop: () => InCallManager.stopRingtone(),
    },
  },
  talk: {
    options: {
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
      iosAllowHaptics: true,
    },
    needsAndroidFocus: true,
  },
  playback: {
    options: {iosCategory: 'playback', iosMode: 'default', iosOptions: ['duckOthers']},
    needsAndroidFocus: true,
  },
  listening: {
    options: {iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers']},
  },
};
