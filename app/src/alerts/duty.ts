import {type LiveCall, isLive} from '../calls/callMachine';
import type {Duty} from '../device/alerts/types';
import {SHARING_TITLE} from '../location/words';
import {selectCall} from '../redux/callSlice';
import {selectIsOffline} from '../redux/connectionSlice';
import {selectEmployeeName} from '../redux/directorySlice';
import {selectOwnShare} from '../redux/locationSlice';
import {selectSettings} from '../redux/settingsSlice';
import type {RootState} from '../redux/slices';
import {selectLiveChannelId, selectLiveLine} from '../walkieTalkie/liveChannel';
import {selectChannelTitle} from '../walkieTalkie/selectors';

function callDuty(state: RootState, call: LiveCall, mayRecord: boolean): Duty {
  const title = selectEmployeeName(state, call.peerId);
  if (call.phase === 'incoming') {
    return {jobs: ['call'], title, body: 'Ringing'};
  }
  const jobs: Duty['jobs'] = mayRecord ? ['call', 'microphone'] : ['call'];
  return {jobs, title, body: 'Call in progress', callId: call.callId};
}

function connectionDuty(state: RootState): Duty {
  return {
    jobs: ['connection'],
    title: selectIsOffline(state) ? 'Waiting for a connection' : 'You are reachable',
    body: selectOwnShare(state) ? SHARING_TITLE : 'For messages, calls and emergencies',
  };
}

/** The foremost reason to keep running, if there is one. Any of them keeps the socket open too. */
export function selectDuty(state: RootState, mayRecord: boolean): Duty | null {
  const call = selectCall(state);
  if (isLive(call)) {
    return callDuty(state, call, mayRecord);
  }
  const channelId = selectLiveChannelId(state);
  if (channelId) {
    const title = selectChannelTitle(state, channelId);
    return {jobs: ['listening'], title, body: selectLiveLine(state)};
  }
  return selectSettings(state).stayReachable ? connectionDuty(state) : null;
}
