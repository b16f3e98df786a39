import {
  type AudioMode,
  AudioModule,
  RecordingPresets,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {Platform} from 'react-native';

import {SECOND_MS} from '@earshot/protocol';

import type {Recording, Sound, SoundListener, Sounds} from './types';

const PROGRESS_EVERY_MS = 100;
const SILENCE_DECIBELS = -160;

/** The app's own audio session holds the focus, so expo-audio must not ask for it. */
const SHARED_SESSION: Partial<AudioMode> = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

const {ios, android, extension, sampleRate} = RecordingPresets.HIGH_QUALITY;

/** Outside its hook, the recorder takes its options with the platform's part merged in. */
const SPEECH_AS_AAC = {
  extension,
  sampleRate,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

async function record(): Promise<Recording> {
  const recorder = new AudioModule.AudioRecorder(SPEECH_AS_AAC);
  try {
    await setAudioModeAsync({...SHARED_SESSION, allowsRecording: true});
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  return {
    decibels: () => recorder.getStatus().metering ?? SILENCE_DECIBELS,
    async stop() {
      const {uri} = recorder;
      await recorder.stop().finally(() => recorder.release());
      if (!uri) {
        throw new Error('The recorder made no file');
      }
      return {uri, fileName: 'Voice note.m4a', mime: 'audio/mp4'};
    },
  };
}

async function open(uri: string, listener: SoundListener): Promise<Sound> {
  await setAudioModeAsync(SHARED_SESSION);
  const player = createAudioPlayer(uri, {
    updateInterval: PROGRESS_EVERY_MS,
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', status => {
    if (status.error) {
      listener.onError();
    } else if (status.didJustFinish) {
      listener.onEnded();
    } else if (status.isLoaded) {
      listener.onProgress(status.currentTime * SECOND_MS, status.duration * SECOND_MS);
    }
  });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek: positionMs => player.seekTo(positionMs / SECOND_MS),
    close() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const sounds: Sounds = {record, open};
