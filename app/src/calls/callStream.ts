import {type AudioFrame, FRAME_MS, SECOND_MS} from '@earshot/protocol';

import type {Samples, Speaker} from '../device/audio/types';
import type {Cancel} from '../device/types';
import type {Socket} from '../socket/socket';
import {type CallPlayer, createCallPlayer} from '../voice/callPlayer';
import type {CapturedFrame} from '../voice/capture';
import {UplinkWindow} from './uplinkWindow';

/** How long a link still counts as weak after a frame was dropped, so that its badge is steady. */
const WEAK_AFTER_DROP_MS = 3 * SECOND_MS;

/** The frames of one connected call, in both directions. */
export class CallStream {
  private readonly subscriptions: Cancel[];
  private window = new UplinkWindow();
  private player: CallPlayer | null = null;
  private nextSequence = 0;
  private lastDroppedSequence = -Infinity;

  constructor(
    private readonly streamId: number,
    private readonly socket: Socket,
    private readonly speaker: Speaker,
    private readonly onQueued: (samples: Samples, playedInMs: number) => void,
    private readonly isHeld: () => boolean,
  ) {
    this.subscriptions = [
      socket.on('audio', frame => {
        if (frame.streamId === streamId) {
          this.play(frame);
        }
      }),
      socket.on('call.ack', ack => {
        if (ack.streamId === streamId) {
          this.window.acknowledge(ack.sequence);
        }
      }),
      socket.on('down', () => this.stopPlayer()),
      // The call has been given back to a new socket. Nothing sent before will be acknowledged.
      socket.on('call.state', () => (this.window = new UplinkWindow())),
    ];
  }

  get isLinkWeak(): boolean {
    const sinceDropMs = (this.nextSequence - this.lastDroppedSequence) * FRAME_MS;
    return sinceDropMs < WEAK_AFTER_DROP_MS || (this.player?.isLinkWeak() ?? false);
  }

  send(frame: CapturedFrame): void {
    const sequence = this.nextSequence++;
    if (this.window.isFull) {
      this.lastDroppedSequence = sequence;
    } else if (this.socket.sendAudio({...frame, streamId: this.streamId, sequence})) {
      this.window.add(sequence);
    }
  }

  /** Leaves a gap in the numbering, by which the other side tells a pause from a delay. */
  skip(): void {
    this.nextSequence += 1;
  }

  stop(): void {
    this.subscriptions.forEach(cancel => cancel());
    this.stopPlayer();
  }

  private play(frame: AudioFrame): void {
    // The speaker is stopped during a hold, and would play these late.
    if (this.isHeld()) {
      this.stopPlayer();
      return;
    }
    if (frame.sequence === 0) {
      this.stopPlayer();
    }
    this.player ??= createCallPlayer(this.speaker, this.onQueued);
    this.player.push(frame);
  }

  private stopPlayer(): void {
    this.player?.stop();
    this.player = null;
  }
}
