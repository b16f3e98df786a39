import {selectHasLiveCall} from '../redux/callSlice';
import {selectChannel} from '../redux/channelsSlice';
import {selectIsOnline} from '../redux/connectionSlice';
import type {RootState} from '../redux/slices';
import {selectTalk} from '../redux/talkSlice';
import {selectMyId} from './selectors';
import {NO_TALK, type Talk} from './talkMachine';

/** How the Talk button of a channel stands. */
export type TalkMode =
  'free' | 'requesting' | 'onAir' | 'emergency' | 'busy' | 'offline' | 'onCall';

export function selectTalkOn(state: RootState, channelId: string): Talk {
  const talk = selectTalk(state);
  return talk.phase !== 'clear' && talk.channelId === channelId ? talk : NO_TALK;
}

export function selectTalkMode(state: RootState, channelId: string): TalkMode {
  const talk = selectTalkOn(state, channelId);
  if (talk.phase === 'speaking') {
    return talk.isEmergency ? 'emergency' : 'onAir';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectHasLiveCall(state)) {
    return 'onCall';
  }
  const speakerId = selectChannel(state, channelId)?.floor.speakerId;
  const wasRefused = talk.phase === 'stopped' && talk.reason === 'busy';
  // After a release, the floor is in this person's name until the server's answer is back.
  const hasJustLetGo = speakerId === selectMyId(state) && talk.phase !== 'clear' && !wasRefused;
  if (speakerId && !hasJustLetGo) {
    return 'busy';
  }
  return talk.phase === 'requesting' ? 'requesting' : 'free';
}
