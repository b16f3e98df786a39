import {Mutex} from 'async-mutex';

import type {Sound} from '../device/media/types';
import type {Cancel} from '../device/types';
import {playbackChanged, playbackSwitched} from '../redux/mediaSlice';
import type {SessionCore} from '../session/sessionCore';
import type {AudioTurns} from './audioTurns';

export interface Track {
  messageId: string;
  uri: string;
  /** As its sender gave it, or 0. */
  durationMs: number;
}

/** Plays one voice note or audio file at a time. */
export class Player {
  private readonly turns = new Mutex();
  private loaded: {messageId: string; sound: Sound} | null = null;
  private giveAudioBack: Cancel | null = null;

  constructor(
    private readonly core: SessionCore,
    private readonly audio: AudioTurns,
  ) {}

  /** Carries on from where the track was paused, unless `fromMs` is given. */
  play(track: Track, fromMs?: number): Promise<void> {
    return this.turns.runExclusive(async () => {
      this.giveAudioBack ??= this.audio.take('playback', () => this.pause());
      try {
        await this.start(track, fromMs);
      } catch (error) {
        this.stop();
        throw error;
      }
    });
  }

  pause(): void {
    this.loaded?.sound.pause();
    this.giveAudioBack?.();
    this.giveAudioBack = null;
    this.core.store.dispatch(playbackChanged({isPlaying: false}));
  }

  stop(): void {
    this.pause();
    this.unload();
  }

  stopIfAmong(messageIds: string[]): void {
    if (this.loaded && messageIds.includes(this.loaded.messageId)) {
      this.stop();
    }
  }

  private async start(track: Track, fromMs?: number): Promise<void> {
    const {store} = this.core;
    const {loaded} = this;
    const sound = loaded?.messageId === track.messageId ? loaded.sound : await this.load(track);
    if (fromMs !== undefined) {
      store.dispatch(playbackChanged({positionMs: fromMs}));
      await sound.seek(fromMs);
    }
    // A call may have taken the audio meanwhile.
    if (this.giveAudioBack) {
      sound.play();
      store.dispatch(playbackChanged({isPlaying: true}));
    }
  }

  private async load({messageId, uri, durationMs}: Track): Promise<Sound> {
    const {services, store} = this.core;
    this.unload();
    const sound = await services.media.sounds.open(uri, {
      onProgress: (positionMs, measuredMs) =>
        store.dispatch(playbackChanged({positionMs, durationMs: durationMs || measuredMs})),
      onEnded: () => this.stop(),
      onError: () => {
        this.stop();
        services.toast.show('This phone cannot play this file');
      },
    });
    this.loaded = {messageId, sound};
    store.dispatch(playbackSwitched({messageId, isPlaying: false, positionMs: 0, durationMs}));
    return sound;
  }

  private unload(): void {
    this.loaded?.sound.close();
    this.loaded = null;
    this.core.store.dispatch(playbackSwitched(null));
  }
}
