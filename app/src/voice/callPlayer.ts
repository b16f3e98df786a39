import {FRAME_MS} from '@earshot/protocol';

import type {Samples, Speaker} from '../device/audio/types';
import {decodeAdpcm} from './adpcm';
import {createBufferTarget} from './bufferTarget';
import {type ReceivedFrame, isPlayable} from './playable';

const MAX_BEHIND_MS = 400;
const ALLOWED_SURPLUS_MS = 30;
const SURPLUS_PATIENCE_MS = 400;
const WEAK_LINK_BUFFER_MS = 160;

export interface CallPlayer {
  push(frame: ReceivedFrame): void;
  /** True while frames keep coming too late to be played in time. */
  isLinkWeak(): boolean;
  stop(): void;
}

/**
 * Plays one stream of a call and keeps it current, at the price of dropping sound.
 * `onQueued` gets each frame on its way to the speaker, and how soon it will have been played.
 */
export function createCallPlayer(
  speaker: Speaker,
  onQueued?: (samples: Samples, playedInMs: number) => void,
): CallPlayer {
  const target = createBufferTarget();
  let queue = speaker.open();
  let gathered: Samples[] = [];
  let lastSequence = -Infinity;
  let surplusForMs = 0;
  let isStopped = false;

  function skipAheadIfFarBehind(): void {
    if (queue.queuedMs() + FRAME_MS > MAX_BEHIND_MS) {
      queue.close();
      queue = speaker.open();
    }
  }

  // A burst drains by itself. A surplus that stays comes from a stall or the sender's faster clock.
  function trackSurplus(): void {
    const surplusMs = queue.queuedMs() + FRAME_MS - target.ms();
    surplusForMs = surplusMs > ALLOWED_SURPLUS_MS ? surplusForMs + FRAME_MS : 0;
  }

  // Speech is broken at a gap anyway, so that is the moment to fill a buffer that has run low.
  function playOrGather(samples: Samples, followsOn: boolean): void {
    const mayWait = !followsOn || gathered.length > 0 || queue.queuedMs() === 0;
    gathered.push(samples);
    if (mayWait && queue.queuedMs() + gathered.length * FRAME_MS < target.ms()) {
      return;
    }
    for (const ready of gathered) {
      queue.enqueue(ready);
      onQueued?.(ready, queue.queuedMs());
    }
    gathered = [];
  }

  return {
    push(frame) {
      if (isStopped || !isPlayable(frame, lastSequence)) {
        return;
      }
      // A muted sender counts the frames that it holds back, so a gap is a pause and not a delay.
      const followsOn = frame.sequence === lastSequence + 1;
      const ranDry = queue.queuedMs() === 0 && gathered.length === 0;
      target.noteArrival({isLate: followsOn && ranDry});
      lastSequence = frame.sequence;

      skipAheadIfFarBehind();
      trackSurplus();
      if (surplusForMs < SURPLUS_PATIENCE_MS) {
        playOrGather(decodeAdpcm(frame.payload), followsOn);
      }
    },
    isLinkWeak: () => target.ms() >= WEAK_LINK_BUFFER_MS,
    stop() {
      isStopped = true;
      queue.close();
    },
  };
}
