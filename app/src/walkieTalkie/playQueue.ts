import {selectHasLiveCall} from '../redux/callSlice';
import {selectIsRecordingVoiceNote} from '../redux/mediaSlice';
import type {RootState} from '../redux/slices';
import {type Playing, playbackChanged, selectIsSirenSounding, selectTalk} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import type {Clip} from './clip';

/** Further behind than this, a transmission is better found under Missed than heard as if live. */
const MAX_WAITING = 10;

/** An open microphone would pass a transmission on, and the siren would drown its first words. */
function selectMustWait(state: RootState): boolean {
  return (
    selectTalk(state).phase === 'speaking' ||
    selectIsRecordingVoiceNote(state) ||
    selectIsSirenSounding(state)
  );
}

/** Plays one transmission at a time: an emergency, then live talk as it came, then a replay. */
export class PlayQueue {
  private readonly outcomes = new Map<Clip, (wasPlayed: boolean) => void>();
  private current: Clip | undefined;
  private isInterrupted = false;

  constructor(
    private readonly core: SessionCore,
    private readonly onProgress: (playedMs: number, level: number) => void,
  ) {
    const {services, store, onClose} = core;
    const dropAll = (): void => this.drop(() => true);
    onClose(dropAll);
    onClose(watch(store, selectMustWait, () => this.playNext()));
    onClose(
      watch(store, selectHasLiveCall, hasCall => {
        if (hasCall) {
          dropAll();
        }
      }),
    );
    onClose(
      services.audio.session.subscribe(event => {
        if (event !== 'headsetUnplugged') {
          this.isInterrupted = event === 'interrupted';
          dropAll();
        }
      }),
    );
  }

  /** By an Earshot call or a cellular one. What is said meanwhile counts as missed. */
  get isSilencedByCall(): boolean {
    return this.isInterrupted || selectHasLiveCall(this.core.store.getState());
  }

  get isFull(): boolean {
    return this.outcomes.size > MAX_WAITING;
  }

  /** Resolves with whether the clip was played to its end. */
  play(clip: Clip): Promise<boolean> {
    return new Promise(resolve => {
      this.outcomes.set(clip, resolve);
      this.playNext();
    });
  }

  drop(matches: (about: Playing) => boolean): void {
    this.remove(
      [...this.outcomes.keys()].filter(clip => matches(clip.about)),
      {wasPlayed: false},
    );
  }

  private remove(clips: Clip[], {wasPlayed}: {wasPlayed: boolean}): void {
    for (const clip of clips) {
      this.outcomes.get(clip)?.(wasPlayed);
      this.outcomes.delete(clip);
    }
    this.playNext();
  }

  private mostUrgent(clips: Clip[]): Clip | undefined {
    if (selectMustWait(this.core.store.getState())) {
      return undefined;
    }
    const live = clips.filter(clip => clip.about.isLive);
    return live.find(clip => clip.about.isEmergency) ?? live[0] ?? clips[0];
  }

  private playNext(): void {
    const {services, store} = this.core;
    const clips = [...this.outcomes.keys()];
    const previous = this.current;
    const next = this.mostUrgent(clips);
    this.current = next;
    const queuedIds = clips
      .filter(clip => clip.about.isLive)
      .map(clip => clip.about.transmissionId);
    store.dispatch(playbackChanged({playing: next?.about ?? null, queuedIds}));
    if (next !== previous) {
      previous?.pause();
      next?.play(services.audio, {
        onProgress: this.onProgress,
        onFinished: () => this.remove([next], {wasPlayed: true}),
      });
    }
  }
}
