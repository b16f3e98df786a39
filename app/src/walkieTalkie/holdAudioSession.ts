import type {SessionUse} from '../device/audio/types';
import type {Cancel} from '../device/types';
import {selectHasLiveCall} from '../redux/callSlice';
import {selectListeningIds} from '../redux/listeningSlice';
import type {RootState} from '../redux/slices';
import {selectOpenChannel, selectPlaying} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {selectAttendedChannelId} from './selectors';

function selectSessionUse(state: RootState): SessionUse | null {
  // On the Channel screen the session is made ready beforehand, or a press would wait for it.
  if (selectAttendedChannelId(state) && !selectHasLiveCall(state)) {
    return selectOpenChannel(state)?.isOnLoudspeaker ? 'talk' : 'call';
  }
  if (selectPlaying(state)) {
    return 'playback';
  }
  return selectListeningIds(state).length > 0 ? 'listening' : null;
}

/** Holds the phone's audio session for whatever the walkie-talkie needs it for just now. */
export function holdAudioSession({services, store, onClose}: SessionCore): void {
  let release: Cancel | null = null;

  function switchTo(use: SessionUse | null): void {
    const releasePrevious = release;
    release = use && services.audio.session.claim(use);
    releasePrevious?.();
  }

  switchTo(selectSessionUse(store.getState()));
  onClose(() => switchTo(null));
  onClose(watch(store, selectSessionUse, switchTo));
}
