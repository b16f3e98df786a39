import {Mutex} from 'async-mutex';
import {EventEmitter} from 'eventemitter3';
import {Platform} from 'react-native';
import {type AudioContext, AudioManager} from 'react-native-audio-api';
import InCallManager from 'react-native-incall-manager';

import {createSessionClaims} from '../../voice/sessionClaims';
import {SESSION_SETUPS} from './sessionSetups';
import type {AudioSession, SessionEvent, SessionUse} from './types';
import {watchSystem} from './watchSystem';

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

  function change(step: () => Promise<void> | void): void {
    changes.runExclusive(step).catch(error => console.error('The audio session failed', error));
  }

  async function resume(): Promise<void> {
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
      takeFocus(use);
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

/** Safe to repeat: InCallManager, once started, only asks for the focus again. */
function takeFocus(use: SessionUse | null): void {
  const {androidFocus = false, inCallManager} = use ? SESSION_SETUPS[use] : {};
  // On Android, observing interruptions is what asks for the audio focus.
  AudioManager.observeAudioInterruptions(Platform.OS === 'android' ? androidFocus : true);
  inCallManager?.start();
}

async function handOver(previous: SessionUse | null, next: SessionUse | null): Promise<void> {
  const leaving = previous ? SESSION_SETUPS[previous] : {};

  // In this order, or Android could report our own request as an interruption of the call.
  leaving.inCallManager?.stop();
  takeFocus(next);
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
