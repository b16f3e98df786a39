import type {Subject, TransmissionRef} from '@earshot/protocol';

import type {Notice} from '../device/alerts/types';
import {selectIsInFront} from '../redux/connectionSlice';
import {selectEmployeeName} from '../redux/directorySlice';
import {selectSettings} from '../redux/settingsSlice';
import type {RootState} from '../redux/slices';
import {selectTalkAlerts} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {selectAttendedChannelId, selectChannelTitle} from '../walkieTalkie/selectors';

function subjectOf({isEmergency, channelId}: TransmissionRef): Subject {
  return {kind: isEmergency ? 'emergency' : 'talk', id: channelId};
}

function noticeOf(state: RootState, alert: TransmissionRef): Notice {
  const subject = subjectOf(alert);
  const speaker = selectEmployeeName(state, alert.speakerId);
  if (alert.isEmergency) {
    const title = `Emergency: ${selectChannelTitle(state, alert.channelId)}`;
    return {subject, title, lines: [`${speaker} called an emergency`], arrival: 'sounding'};
  }
  const arrival = selectSettings(state).notificationSounds ? 'sounding' : 'silent';
  return {subject, title: speaker, lines: ['Talking to you on the walkie-talkie'], arrival};
}

/** Turns the walkie-talkie's alerts into notifications while its own bar cannot be seen. */
export function startTalkNotices({services, store, inBackground, onClose}: SessionCore): void {
  const {tray} = services.alerts;

  function follow(alerts: TransmissionRef[], earlier: TransmissionRef[]): void {
    const state = store.getState();
    const gone = earlier.filter(alert => !alerts.includes(alert));
    const raised = alerts.filter(alert => !earlier.includes(alert));
    gone.forEach(alert => inBackground(tray.cancel(subjectOf(alert))));
    if (!selectIsInFront(state)) {
      raised.forEach(alert => inBackground(tray.show(noticeOf(state, alert))));
    }
  }

  /** For those that a push or an earlier run left, which have no alert behind them. */
  function clearChannel(id: string): void {
    inBackground(tray.cancel({kind: 'emergency', id}));
    inBackground(tray.cancel({kind: 'talk', id}));
  }

  onClose(watch(store, selectTalkAlerts, follow));
  onClose(
    watch(store, selectAttendedChannelId, id => {
      if (id) {
        clearChannel(id);
      }
    }),
  );
}
