import type {
  AudioDevice,
  MicrophoneListener,
  Samples,
  SessionEvent,
  SessionUse,
} from '../../src/device/audio/types';
import {durationMs, samplesIn} from '../../src/voice/samples';
import {createSessionClaims} from '../../src/voice/sessionClaims';

/** An audio device on which time passes only when a test speaks or plays. */
export function createFakeAudio() {
  return {
    microphone: createFakeMicrophone(),
    speaker: createFakeSpeaker(),
    session: createFakeSession(),
  } satisfies AudioDevice;
}

function createFakeMicrophone() {
  const listeners = new Set<MicrophoneListener>();
  let refusal: Error | null = null;

  return {
    async open(listener: MicrophoneListener) {
      if (refusal) {
        throw refusal;
      }
      listeners.add(listener);
      return {close: async () => void listeners.delete(listener)};
    },
    isOpen: () => listeners.size > 0,
    speak: (samples: Samples) => listeners.forEach(listener => listener.onSamples(samples)),
    fail: (error: Error) => listeners.forEach(listener => listener.onError(error)),
    refuseToOpen(error: Error) {
      refusal = error;
    },
  };
}

interface FakeQueue {
  chunks: Samples[];
  onPlayed?: () => void;
}

function createFakeSpeaker() {
  const queues = new Set<FakeQueue>();

  return {
    open(onPlayed?: () => void) {
      const queue: FakeQueue = {chunks: [], onPlayed};
      queues.add(queue);
      return {
        enqueue: (samples: Samples) => void queue.chunks.push(samples),
        queuedMs: () => durationMs(queue.chunks.reduce((sum, chunk) => sum + chunk.length, 0)),
        close() {
          queue.chunks = [];
          queues.delete(queue);
        },
      };
    },
    isOpen: () => queues.size > 0,
    /** Lets `ms` of sound out, and returns what was heard. */
    play(ms: number): Samples {
      const heard = new Float32Array(samplesIn(ms));
      for (let played = 0; played < heard.length;) {
        played += mixUntilAChunkEnds([...queues], heard.subarray(played));
      }
      return heard;
    },
  };
}

function mixUntilAChunkEnds(queues: FakeQueue[], output: Samples): number {
  const count = Math.min(output.length, ...queues.map(({chunks}) => chunks[0]?.length ?? Infinity));
  for (const {chunks, onPlayed} of queues) {
    const chunk = chunks.shift();
    if (!chunk) {
      continue;
    }
    for (let index = 0; index < count; index++) {
      output[index] = (output[index] ?? 0) + (chunk[index] ?? 0);
    }
    if (count < chunk.length) {
      chunks.unshift(chunk.subarray(count));
    } else {
      onPlayed?.();
    }
  }
  return count;
}

function createFakeSession() {
  const listeners = new Set<(event: SessionEvent) => void>();
  let currentUse: SessionUse | null = null;
  let loudspeaker = false;

  return {
    claim: createSessionClaims(use => {
      currentUse = use;
      loudspeaker = false;
    }),
    setLoudspeaker(on: boolean) {
      loudspeaker = on;
    },
    subscribe(listener: (event: SessionEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    currentUse: () => currentUse,
    isRinging: () => currentUse === 'ringing',
    isOnLoudspeaker: () => loudspeaker,
    raise: (event: SessionEvent) => listeners.forEach(listener => listener(event)),
  };
}
