import {FRAME_MS} from '@earshot/protocol';

import type {AudioDevice, SpeakerQueue} from '../device/audio/types';
import {decodeAdpcm} from './adpcm';
import {createBufferTarget} from './bufferTarget';
import {type ReceivedFrame, isPlayable} from './playable';
import {openPlayback} from './playback';
import {levelOf} from './samples';

// Enough to ride out a busy JavaScript thread, without decoding a whole minute at once.
const DECODE_AHEAD_MS = 1000;

interface TransmissionListener {
  /** Follows each frame that has left the speaker. */
  onProgress?(playedMs: number, level: number): void;
  /** The transmission has ended and all of it has been played. Does not follow `stop`. */
  onFinished(playedMs: number): void;
}

export interface TransmissionPlayer {
  push(frame: ReceivedFrame): void;
  /** No more frames will come. Those that did are still played. */
  end(): void;
  /** Until this is called frames are only kept, so that a transmission can wait its turn. */
  play(): void;
  stop(): void;
}

/** Plays one walkie-talkie transmission, live or stored, and drops none of it. */
export function createTransmissionPlayer(
  audio: AudioDevice,
  listener: TransmissionListener,
): TransmissionPlayer {
  const target = createBufferTarget();
  const waiting: Uint8Array[] = [];
  const levelsInSpeaker: number[] = [];
  let state: {phase: 'held' | 'over'} | {phase: 'playing'; queue: SpeakerQueue} = {phase: 'held'};
  let lastSequence = -Infinity;
  let playedMs = 0;
  let hasEnded = false;

  const isDry = (): boolean => levelsInSpeaker.length === 0 && waiting.length === 0;
  const isGathering = (): boolean =>
    !hasEnded && levelsInSpeaker.length === 0 && waiting.length * FRAME_MS < target.ms();

  function feedSpeaker(): void {
    if (state.phase !== 'playing' || isGathering()) {
      return;
    }
    const room = DECODE_AHEAD_MS / FRAME_MS - levelsInSpeaker.length;
    for (const samples of waiting.splice(0, room).map(decodeAdpcm)) {
      levelsInSpeaker.push(levelOf(samples));
      state.queue.enqueue(samples);
    }
    if (hasEnded && isDry()) {
      stop();
      listener.onFinished(playedMs);
    }
  }

  function onFramePlayed(): void {
    const level = levelsInSpeaker.shift() ?? 0;
    playedMs += FRAME_MS;
    listener.onProgress?.(playedMs, level);
    feedSpeaker();
  }

  function stop(): void {
    if (state.phase === 'playing') {
      state.queue.close();
    }
    state = {phase: 'over'};
  }

  return {
    push(frame) {
      if (hasEnded || state.phase === 'over' || !isPlayable(frame, lastSequence)) {
        return;
      }
      target.noteArrival({isLate: playedMs > 0 && isDry()});
      lastSequence = frame.sequence;
      waiting.push(frame.payload);
      feedSpeaker();
    },
    end() {
      hasEnded = true;
      feedSpeaker();
    },
    play() {
      if (state.phase === 'held') {
        state = {phase: 'playing', queue: openPlayback(audio, onFramePlayed)};
        feedSpeaker();
      }
    },
    stop,
  };
}
