/** Mono sound at `SAMPLE_RATE_HZ`, each sample between -1 and 1. */
export type Samples = Float32Array<ArrayBuffer>;

export interface MicrophoneListener {
  /** Chunks come in any length. */
  onSamples(samples: Samples): void;
  onError(error: Error): void;
}

interface OpenMicrophone {
  /** Delivers what it still holds, then resolves. */
  close(): Promise<void>;
}

export interface Microphone {
  /** Needs a `call` or `talk` claim. Waits until whoever opened it before has closed it. */
  open(listener: MicrophoneListener): Promise<OpenMicrophone>;
}

/** Plays chunks back to back, and is silent when it runs out. */
export interface SpeakerQueue {
  enqueue(samples: Samples): void;
  /** How much is still to be played. */
  queuedMs(): number;
  /** Falls silent at once and reports nothing more. */
  close(): void;
}

export interface Speaker {
  /** Open queues are mixed, and play while the session is claimed. `onPlayed` follows each chunk. */
  open(onPlayed?: () => void): SpeakerQueue;
}

export type SessionUse =
  /** Earpiece or headset, with the proximity sensor on. */
  | 'call'
  /** The phone's ringtone and vibration. Speaker queues wait until it stops. */
  | 'ringing'
  /** Microphone and loudspeaker: walkie-talkie, or recording a voice note. */
  | 'talk'
  /** Something is playing, so other apps are turned down on iOS and paused on Android. */
  | 'playback'
  /** Waiting for a transmission. Keeps an iPhone awake and leaves other apps' sound alone. */
  | 'listening';

/** An interruption is a cellular call, or another app taking the audio. Nothing plays meanwhile. */
export type SessionEvent = 'interrupted' | 'interruptionEnded' | 'headsetUnplugged';

export interface AudioSession {
  /** Holds the session until the returned function is called. The most urgent claim decides. */
  claim(use: SessionUse): () => void;
  /** Routes the call in progress. Each call starts with the loudspeaker off. */
  setLoudspeaker(on: boolean): void;
  subscribe(listener: (event: SessionEvent) => void): () => void;
}

export interface AudioDevice {
  microphone: Microphone;
  speaker: Speaker;
  session: AudioSession;
}
