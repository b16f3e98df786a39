import {
  FLOOR_SILENCE_MS,
  type HeldFloor,
  MAX_TRANSMISSION_FRAMES,
  MAX_TRANSMISSION_MS,
} from '@earshot/protocol';

import type {Connection} from '../socket/connection';

/** One hold of a floor, as the speaker's node sees it. */
export class Turn {
  readonly frames: Uint8Array[] = [];
  private lastFrameAt: number;

  constructor(
    readonly connection: Connection,
    readonly floor: HeldFloor,
    readonly startedAt: number,
  ) {
    this.lastFrameAt = startedAt;
  }

  /** When the turn is over unless another frame comes. It is also when the lease runs out. */
  get deadline(): number {
    if (this.frames.length >= MAX_TRANSMISSION_FRAMES) {
      return this.lastFrameAt;
    }
    return Math.min(this.lastFrameAt + FLOOR_SILENCE_MS, this.startedAt + MAX_TRANSMISSION_MS);
  }

  /** Returns whether the frame came in time to be part of the turn. */
  accept(frame: Uint8Array, now: number): boolean {
    if (now >= this.deadline) {
      return false;
    }
    // A copy, since the frame is a view that would keep all of the socket's buffer alive.
    this.frames.push(new Uint8Array(frame));
    this.lastFrameAt = now;
    return true;
  }
}
