import {waveformOf} from '../media/waveform';
import type {SessionCore} from '../session/sessionCore';
import {type CapturedFrame, startCapture} from '../voice/capture';
import type {Press} from './talkMachine';

interface UplinkListener {
  onLevel(level: number): void;
  onMicrophoneFailed(): void;
}

export interface Uplink {
  /** Sends what was said while the press waited for its answer, and the rest as it comes. */
  sendOn(streamId: number): void;
  /** Closes the microphone, and resolves once its last word has been sent or never will be. */
  finish(): Promise<void>;
  /** Closes the microphone, drops what is unsent, and lets go of the floor. */
  close(): void;
}

/** Asks for the floor and opens the microphone together, so that the first syllable is not lost. */
export function openUplink(
  {services, socket}: SessionCore,
  {pressId, channelId, isEmergency}: Press,
  listener: UplinkListener,
): Uplink {
  const unsent: CapturedFrame[] = [];
  const levels: number[] = [];
  let streamId: number | null = null;
  let onAnswered: () => void;
  const answered = new Promise<void>(resolve => (onAnswered = resolve));

  function flush(): void {
    if (streamId !== null) {
      for (const frame of unsent.splice(0)) {
        socket.sendAudio({...frame, streamId});
      }
    }
  }

  socket.send('ptt.press', {channelId, id: pressId, isEmergency});
  const releaseSession = services.audio.session.claim('talk');
  const capture = startCapture(services.audio.microphone, {
    onFrame(frame, level) {
      unsent.push(frame);
      flush();
      levels.push(level);
      listener.onLevel(level);
    },
    onError: listener.onMicrophoneFailed,
  });

  return {
    sendOn(grantedId) {
      streamId = grantedId;
      flush();
      onAnswered();
    },
    async finish() {
      await Promise.all([capture.finish(), answered]);
    },
    close() {
      capture.cancel();
      releaseSession();
      // Sent even with no grant yet, since one may be on its way.
      socket.send('ptt.release', {channelId, waveform: waveformOf(levels)});
      onAnswered();
    },
  };
}
