import {Refused} from '../apis/failure';
import type {Cancel} from '../device/types';
import {selectHasLiveCall} from '../redux/callSlice';
import type {RootState} from '../redux/slices';
import {selectIsTransmitting} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

export const AUDIO_IS_LIVE = {
  code: 'audio_live',
  message: 'Finish your call or transmission first',
};

/** On iOS, playing a file would take the microphone away from either. */
export function selectIsAudioLive(state: RootState): boolean {
  return selectHasLiveCall(state) || selectIsTransmitting(state);
}

/** Lets one track, video or recording have the phone's audio at a time. */
export class AudioTurns {
  private holder: {onLost(): void} | null = null;

  constructor(private readonly core: SessionCore) {}

  /**
   * Holds the audio until the returned function is called. `onLost` says that something else wants
   * it, or that a headset came out and the loudspeaker would take over.
   */
  take(use: 'talk' | 'playback', onLost: () => void): Cancel {
    const {services, store} = this.core;
    if (selectIsAudioLive(store.getState())) {
      throw new Refused(AUDIO_IS_LIVE);
    }
    this.holder?.onLost();
    const holder = {onLost};
    this.holder = holder;
    const holds = [
      services.audio.session.claim(use),
      services.audio.session.subscribe(event => event !== 'interruptionEnded' && onLost()),
      watch(store, selectIsAudioLive, onLost),
    ];
    return () => {
      holds.forEach(letGo => letGo());
      if (this.holder === holder) {
        this.holder = null;
      }
    };
  }
}
