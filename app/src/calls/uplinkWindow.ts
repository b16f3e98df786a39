import {FRAME_MS} from '@earshot/protocol';

export const MAX_UNACKNOWLEDGED_MS = 600;

/**
 * The frames that have been sent and not yet acknowledged. React Native's socket queues without
 * limit and does not say how much, so on a slow link this is what keeps speech from piling up.
 */
export class UplinkWindow {
  private sequences: number[] = [];

  get isFull(): boolean {
    return this.sequences.length * FRAME_MS >= MAX_UNACKNOWLEDGED_MS;
  }

  add(sequence: number): void {
    this.sequences.push(sequence);
  }

  acknowledge(upToSequence: number): void {
    this.sequences = this.sequences.filter(sequence => sequence > upToSequence);
  }
}
