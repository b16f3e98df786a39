import {Mutex} from 'async-mutex';
import {AudioRecorder} from 'react-native-audio-api';

import {SAMPLE_RATE_HZ} from '@earshot/protocol';

import {samplesIn} from '../../voice/samples';
import type {Microphone, MicrophoneListener} from './types';

// The recorder's last, partial chunk races the end of `stop()`. Short chunks keep that loss inaudible.
const CHUNK_MS = 20;
const FORMAT = {sampleRate: SAMPLE_RATE_HZ, bufferLength: samplesIn(CHUNK_MS), channelCount: 1};

export function createMicrophone(sessionSettled: () => Promise<void>): Microphone {
  const inUse = new Mutex();

  return {
    async open(listener) {
      const recorder = new AudioRecorder();
      const release = await inUse.acquire();

      async function close(): Promise<void> {
        // `stop()` answers with an error if the system has stopped it already, which is as good.
        await recorder.stop().finally(release);
        recorder.clearOnAudioReady();
        recorder.clearOnError();
      }

      try {
        await sessionSettled();
        await startRecording(recorder, listener);
      } catch (error) {
        await close();
        throw error;
      }
      return {close};
    },
  };
}

async function startRecording(
  recorder: AudioRecorder,
  listener: MicrophoneListener,
): Promise<void> {
  recorder.onError(({message}) => listener.onError(new Error(message)));
  throwIfFailed(
    recorder.onAudioReady(FORMAT, ({buffer}) => listener.onSamples(buffer.getChannelData(0))),
  );
  throwIfFailed(await recorder.start());
}

function throwIfFailed(result: {status: 'success'} | {status: 'error'; message: string}): void {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
}
