import {FRAME_MS} from '@earshot/protocol';

import type {AudioDevice} from '../device/audio/types';
import type {Playing} from '../redux/talkSlice';
import {type ReceivedFrame, isPlayable} from '../voice/playable';
import {type TransmissionPlayer, createTransmissionPlayer} from '../voice/transmissionPlayer';

interface ClipListener {
  onProgress(playedMs: number, level: number): void;
  onFinished(): void;
}

/** One transmission to be played, live or replayed. It can give way and go on where it left off. */
export class Clip {
  private readonly frames: ReceivedFrame[] = [];
  private player: TransmissionPlayer | null = null;
  private playedMs = 0;
  private hasEnded = false;

  constructor(readonly about: Playing) {}

  /** False for someone who joined in mid-sentence. */
  get hasItsStart(): boolean {
    return this.frames[0]?.sequence === 0;
  }

  push(frame: ReceivedFrame): void {
    if (isPlayable(frame, this.frames.at(-1)?.sequence ?? -1)) {
      this.frames.push(frame);
      this.player?.push(frame);
    }
  }

  end(): void {
    this.hasEnded = true;
    this.player?.end();
  }

  play(audio: AudioDevice, listener: ClipListener): void {
    const fromMs = this.playedMs;
    const player = createTransmissionPlayer(audio, {
      onProgress: (playedMs, level) => {
        this.playedMs = fromMs + playedMs;
        listener.onProgress(this.playedMs, level);
      },
      onFinished: listener.onFinished,
    });
    this.player = player;
    this.frames.slice(fromMs / FRAME_MS).forEach(player.push);
    if (this.hasEnded) {
      player.end();
    }
    player.play();
  }

  pause(): void {
    this.player?.stop();
    this.player = null;
  }
}
