import {MAX_RECORDING_MS} from '@earshot/protocol';

import type {Recording} from '../device/media/types';
import type {Cancel} from '../device/types';
import {recordingChanged} from '../redux/mediaSlice';
import type {Session} from '../session/openSession';
import type {Draft} from './drafts';
import {levelOfDecibels, waveformOf} from './waveform';

const MEASURE_EVERY_MS = 100;

export interface VoiceNoteProgress {
  elapsedMs: number;
  levels: number[];
  /** The time limit, a call or leaving the chat has ended it. What was said until then is kept. */
  isCutOff: boolean;
}

/** One voice note, from the moment that the microphone opens. */
export class VoiceNote {
  private readonly levels: number[] = [];
  private readonly holds: Cancel[];
  private cancelMeasuring?: Cancel;
  private draft?: Promise<Draft>;
  elapsedMs = 0;
  /** Rejects if the microphone could not be opened. */
  readonly started: Promise<Recording>;

  constructor(
    private readonly session: Session,
    private readonly onProgress: (progress: VoiceNoteProgress) => void,
  ) {
    const {clock, foreground, media} = session.services;
    this.holds = [
      session.media.audio.take('talk', () => this.cutOff()),
      foreground.subscribe(isInFront => {
        if (!isInFront) {
          this.cutOff();
        }
      }),
      () => session.store.dispatch(recordingChanged(false)),
    ];
    session.store.dispatch(recordingChanged(true));
    this.started = media.sounds.record().then(recording => {
      this.measure(recording, clock.now());
      return recording;
    });
  }

  /** Closes the microphone. Every call answers with the same draft. */
  stop(): Promise<Draft> {
    this.draft ??= this.finish().finally(() => this.holds.forEach(letGo => letGo()));
    return this.draft;
  }

  /** Closes the microphone, and leaves the note to be sent or discarded. */
  cutOff(): void {
    this.session.inBackground(this.stop());
    this.onProgress({elapsedMs: this.elapsedMs, levels: this.levels, isCutOff: true});
  }

  async discard(): Promise<void> {
    // A recording that failed has left nothing to remove.
    const draft = await this.stop().catch(() => null);
    if (draft) {
      this.session.services.media.files.discard(draft.file.uri);
    }
  }

  private measure(recording: Recording, startedAtMs: number): void {
    const {clock} = this.session.services;
    this.elapsedMs = Math.min(clock.now() - startedAtMs, MAX_RECORDING_MS);
    this.levels.push(levelOfDecibels(recording.decibels()));
    if (this.elapsedMs === MAX_RECORDING_MS) {
      this.cutOff();
    } else if (!this.draft) {
      this.onProgress({elapsedMs: this.elapsedMs, levels: this.levels, isCutOff: false});
      this.cancelMeasuring = clock.after(MEASURE_EVERY_MS, () =>
        this.measure(recording, startedAtMs),
      );
    }
  }

  private async finish(): Promise<Draft> {
    this.cancelMeasuring?.();
    const file = await (await this.started).stop();
    const details = {durationMs: this.elapsedMs, waveform: waveformOf(this.levels)};
    return {kind: 'voice_note', file, details};
  }
}
