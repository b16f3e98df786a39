import type {AudioDevice, SessionUse, SpeakerQueue} from '../device/audio/types';

/** A speaker queue that holds the audio session for as long as it is open. */
export function openPlayback(
  {session, speaker}: AudioDevice,
  onPlayed: () => void,
  use: SessionUse = 'playback',
): SpeakerQueue {
  const release = session.claim(use);
  const queue = speaker.open(onPlayed);
  return {
    ...queue,
    close() {
      queue.close();
      release();
    },
  };
}
