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
    await context.suspend();
    await handOver(previous, next).finally(resume);
  }

  watchSystem({
    onAudioLost: () => change(interrupt),
    onAudioAvailable: () => change(() => (isInterrupted ? resume() : undefined)),
    onHeadsetUnplugged: () => events.emit('event', 'headsetUnplugged'),
  });

  return {
    claim: createSessionClaims(next => change(() => switchTo(next))),
    setLoudspeaker(on) {
      change(() => {
        if (use === 'call') {
          callRouting.setForceSpeakerphoneOn(on ? true : null);
        }
      });
    },
    subscribe(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },
    settled: () => changes.runExclusive(() => undefined),
  };
}

async function handOver(previous: SessionUse | null, next: SessionUse | null): Promise<void> {
  const leaving = previous ? SESSION_SETUPS[previous] : {};
  const entering = next ? SESSION_SETUPS[next] : {};

  // On Android, observing interruptions is what asks for the audio focus.
  AudioManager.observeAudioInterruptions(
    Platform.OS === 'android' ? (entering.androidFocus ?? false) : true,
  );
  leaving.inCallManager?.stop();
  entering.inCallManager?.start();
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
