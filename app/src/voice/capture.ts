import {type AudioFrame, CODEC_IMA_ADPCM} from '@earshot/protocol';

import type {Microphone, Samples} from '../device/audio/types';
import {createAdpcmEncoder} from './adpcm';
import {createFramer} from './framer';
import {levelOf} from './samples';

/** Talk captures from the press, before the server has granted a stream. */
export type CapturedFrame = Omit<AudioFrame, 'streamId'>;

interface CaptureOptions {
  /** Frames count from 0. They keep coming in the background, so they also serve as a clock. */
  onFrame(frame: CapturedFrame, level: number): void;
  /** The microphone would not open or broke, or `onFrame` threw. The capture is over. */
  onError(error: unknown): void;
  filter?(samples: Samples): Samples;
}

export interface Capture {
  /** Closes the microphone, and resolves once the last word has gone to `onFrame`. */
  finish(): Promise<void>;
  /** Closes the microphone and reports nothing more. */
  cancel(): void;
}

/** However it ends, and even if that is before it has opened, the microphone is closed. */
export function startCapture(microphone: Microphone, options: CaptureOptions): Capture {
  const encode = createAdpcmEncoder();
  const framer = createFramer(deliver);
  let sequence = 0;
  let isOver = false;
  let closed: Promise<void> | undefined;

  const opened = microphone.open({onSamples: framer.push, onError: fail}).catch(fail);

  function deliver(samples: Samples): void {
    if (isOver) {
      return;
    }
    try {
      const payload = encode(options.filter?.(samples) ?? samples);
      const frame = {codec: CODEC_IMA_ADPCM, flags: 0, sequence: sequence++, payload};
      options.onFrame(frame, levelOf(samples));
    } catch (error) {
      fail(error);
    }
  }

  function close(): Promise<void> {
    closed ??= opened.then(open => open?.close()).catch(fail);
    return closed;
  }

  function cancel(): void {
    isOver = true;
    void close();
  }

  function fail(error: unknown): undefined {
    if (!isOver) {
      cancel();
      options.onError(error);
    }
  }

  async function finish(): Promise<void> {
    await close();
    framer.flush();
    isOver = true;
  }

  return {finish, cancel};
}
