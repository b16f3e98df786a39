import {FRAME_MS, SECOND_MS} from '@earshot/protocol';

import type {Socket} from '../socket/socket';

const SUSPICIOUS_SILENCE_MS = SECOND_MS;

export interface LinkWatchdog {
  /** Call it for each microphone frame, which keeps coming with the screen off. */
  tick(): void;
  stop(): void;
}

/** A call cannot wait as long as a chat can to find a dead link, or between tries to mend it. */
export function startLinkWatchdog(socket: Socket): LinkWatchdog {
  let silentMs = 0;
  let isAwaitingAnswer = false;

  const signsOfLife = ['audio', 'call.ack', 'session.pulse', 'session.ready'] as const;
  const subscriptions = signsOfLife.map(type =>
    socket.on(type, () => {
      silentMs = 0;
      // The socket waits for an event to answer its probe, so a late frame is no answer.
      isAwaitingAnswer &&= type === 'audio';
    }),
  );

  return {
    tick() {
      silentMs += FRAME_MS;
      // Probing a live socket again would put off the moment at which it is given up.
      if (silentMs >= SUSPICIOUS_SILENCE_MS && !(socket.isReady && isAwaitingAnswer)) {
        silentMs = 0;
        isAwaitingAnswer = true;
        socket.probe();
      }
    },
    stop: () => subscriptions.forEach(cancel => cancel()),
  };
}
