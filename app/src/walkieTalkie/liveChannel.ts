import {selectChannel} from '../redux/channelsSlice';
import {selectIsOnline} from '../redux/connectionSlice';
import {selectListeningIds} from '../redux/listeningSlice';
import type {RootState} from '../redux/slices';
import {selectPlaying} from '../redux/talkSlice';
import {selectVoiceLine} from './selectors';

/** The channel that is being heard, or else the one that was listened to last. */
export function selectLiveChannelId(state: RootState): string | undefined {
  const known = selectListeningIds(state).filter(id => selectChannel(state, id));
  return selectPlaying(state)?.channelId ?? known.at(-1);
}

/** What the walkie-talkie is doing, to go under that channel's name. */
export function selectLiveLine(state: RootState): string {
  const playing = selectPlaying(state);
  if (playing) {
    return selectVoiceLine(state, playing);
  }
  if (!selectIsOnline(state)) {
    return 'Waiting for a connection';
  }
  const {length} = selectListeningIds(state);
  return length > 1 ? `Listening to ${length} channels` : 'Listening';
}
