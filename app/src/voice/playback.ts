import type {AudioDevice, SpeakerQueue} from '../device/audio/types';

/** A speaker queue that holds the audio session for as long as it is open. */
export function openPlayback({session, speaker}: AudioDevice, onPlayed: () => void): SpeakerQueue {
  const release = session.claim('playback');
  const queue = speaker.open(onPlayed);
  return {
    ...queue,
    close() {
      queue.close();
      release();
    },
  };
}
