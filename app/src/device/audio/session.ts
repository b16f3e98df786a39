import {Mutex} from 'async-mutex';
import {EventEmitter} from 'eventemitter3';
import {Platform} from 'react-native';
import {type AudioContext, AudioManager} from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import {SECOND_MS} from '@earshot/protocol';

import {createSessionClaims} from '../../voice/sessionClaims';
import {clock} from '../clock';
import type {Cancel} from '../types';
import {SESSION_SETUPS} from './sessionSetups';
import type {AudioSession, SessionEvent, SessionUse} from './types';
import {watchSystem} from './watchSystem';

const FOCUS_RETRY_MS = 2 * SECOND_MS;

// The typings leave out null, the default route. `false` forces the earpiece, even over a headset.
const callRouting: {setForceSpeakerphoneOn(on: boolean | null): void} = InCallManager;

interface NativeSession extends AudioSession {
  /** Resolves once the system has caught up with every claim made so far. */
  settled(): Promise<void>;
}

export function createSession(context: AudioContext): NativeSession {
  const events = new EventEmitter<{event: [SessionEvent]}>();
  const changes = new Mutex();
  let use: SessionUse | null = null;
  let isInterrupted = false;
  let isOnLoudspeaker = false;
  let cancelRetry: Cancel | undefined;

  function change(step: () => Promise<void> | void): void {
    changes.runExclusive(step).catch(error => console.error('The audio session failed', error));
  }

  async function resume(): Promise<void> {
    cancelRetry?.();
    if (
      needsFocus(use) &&
      (await InCallManager.requestAudioFocus()) !== 'AUDIOFOCUS_REQUEST_GRANTED'
    ) {
      // Android refuses during a cellular call, and does not tell those it refused of the end.
      cancelRetry = clock.after(FOCUS_RETRY_MS, () => change(takeAudioBack));
      return interrupt();
    }
    try {
      await activate(context, use);
    } catch (error) {
      // iOS refuses the session during a cellular call that began before we asked for it.
      await interrupt();
      throw error;
    }
    if (isInterrupted) {
      isInterrupted = false;
      events.emit('event', 'interruptionEnded');
    }
  }

  async function interrupt(): Promise<void> {
    isInterrupted = true;
    events.emit('event', 'interrupted');
    await context.suspend();
  }

  async function switchTo(next: SessionUse | null): Promise<void> {
    const previous = use;
    use = next;
    isOnLoudspeaker = false;
    await context.suspend();
    await handOver(previous, next).finally(resume);
  }

  function routeCall(): void {
    if (use === 'call') {
      callRouting.setForceSpeakerphoneOn(isOnLoudspeaker ? true : null);
    }
  }

  /** An interruption costs the audio focus on Android, and a call's loudspeaker on iOS. */
  async function takeAudioBack(): Promise<void> {
    if (isInterrupted) {
      prepare(use);
      await resume();
      routeCall();
    }
  }

  watchSystem({
    onAudioLost: () => change(interrupt),
    onAudioAvailable: () => change(takeAudioBack),
    onHeadsetUnplugged: () => events.emit('event', 'headsetUnplugged'),
  });

  const addClaim = createSessionClaims(next => change(() => switchTo(next)));

  return {
    claim(wanted) {
      const release = addClaim(wanted);
      // Another app can take the audio for good while a channel is on screen. Talk wins it back.
      if (wanted === 'talk') {
        change(takeAudioBack);
      }
      return release;
    },
    setLoudspeaker(on) {
      change(() => {
        isOnLoudspeaker = on;
        routeCall();
      });
    },
    subscribe(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },
    settled: () => changes.runExclusive(() => undefined),
  };
}

function needsFocus(use: SessionUse | null): boolean {
  return (
    Platform.OS === 'android' && use !== null && SESSION_SETUPS[use].needsAndroidFocus === true
  );
}

/** Safe to repeat: InCallManager, once started, only asks for the focus again. */
function prepare(use: SessionUse | null): void {
  const {inCallManager} = use ? SESSION_SETUPS[use] : {};
  // On Android this would ask for the audio focus, and keep a refusal to itself.
  AudioManager.observeAudioInterruptions(Platform.OS === 'ios');
  inCallManager?.start();
}

async function handOver(previous: SessionUse | null, next: SessionUse | null): Promise<void> {
  const leaving = previous ? SESSION_SETUPS[previous] : {};

  // First, since it would also give up the focus of a call or a ringtone that had started.
  if (needsFocus(previous) && !needsFocus(next)) {
    await InCallManager.abandonAudioFocus();
  }
  leaving.inCallManager?.stop();
  prepare(next);
  // On iOS those calls rewrite the session from a queue of their own. An answer shows that they have.
  await InCallManager.getIsWiredHeadsetPluggedIn();

  // Only a deactivation turns other apps up again, and tells AudioManager that InCallManager let go.
  const letsGo = next === null || next === 'listening' || leaving.inCallManager !== undefined;
  if (letsGo && next !== 'ringing') {
    await AudioManager.setAudioSessionActivity(false);
  }
}

async function activate(context: AudioContext, use: SessionUse | null): Promise<void> {
  const options = use && SESSION_SETUPS[use].options;
  if (options) {
    AudioManager.setAudioSessionOptions(options);
    await AudioManager.setAudioSessionActivity(true);
    await context.resume();
  }
}
