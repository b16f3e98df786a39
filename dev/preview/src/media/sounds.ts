import type {Recording, Sound, SoundListener, Sounds} from '@earshot/app/src/device/media/types';
import {SECOND_MS} from '@earshot/protocol';

async function record(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve));
  recorder.start();
  return {
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    async stop() {
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      const uri = URL.createObjectURL((await recorded).data);
      return {uri, fileName: 'Voice note.webm', mime: 'audio/webm'};
    },
  };
}

async function open(uri: string, listener: SoundListener): Promise<Sound> {
  const audio = new Audio(uri);
  audio.ontimeupdate = () =>
    listener.onProgress(audio.currentTime * SECOND_MS, audio.duration * SECOND_MS);
  audio.onended = listener.onEnded;
  audio.onerror = listener.onError;
  return {
    // A play that a pause cuts short rejects, and a real failure reaches `onerror`.
    play: () => void audio.play().catch(() => {}),
    pause: () => audio.pause(),
    seek: async positionMs => void (audio.currentTime = positionMs / SECOND_MS),
    close() {
      audio.ontimeupdate = null;
      audio.pause();
    },
  };
}

export const sounds: Sounds = {record, open};
