import type {TransmissionRef} from '@earshot/protocol';

import {selectIsInFront} from '../redux/connectionSlice';
import {selectIsListening} from '../redux/listeningSlice';
import {selectSettings} from '../redux/settingsSlice';
import {alertDismissed, alertRaised} from '../redux/talkSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import {readRecord, writeRecord} from '../storage/records';
import {giveCue, soundSiren} from './cues';
import {selectAttendedChannelId} from './selectors';

const RECORD_NAME = 'soundedEmergencies';
const EMERGENCIES_REMEMBERED = 500;

/**
 * Calls the person to an emergency, or to someone who is talking to them one to one. The function
 * that it returns does so for an emergency that was called while this phone was away.
 */
export async function startTalkAlerts(
  core: SessionCore,
): Promise<(alert: TransmissionRef) => void> {
  const {db, socket, store, employeeId} = core;
  let soundedIds = (await readRecord<string[]>(db, RECORD_NAME)) ?? [];

  function show(alert: TransmissionRef): void {
    if (selectAttendedChannelId(store.getState()) !== alert.channelId) {
      store.dispatch(alertRaised(alert));
    }
  }

  function soundEmergency(alert: TransmissionRef): void {
    if (alert.speakerId === employeeId || soundedIds.includes(alert.transmissionId)) {
      return;
    }
    soundedIds = [...soundedIds, alert.transmissionId].slice(-EMERGENCIES_REMEMBERED);
    core.inBackground(writeRecord(db, RECORD_NAME, soundedIds));
    soundSiren(core);
    show(alert);
  }

  function hail(alert: TransmissionRef): void {
    const state = store.getState();
    if (selectIsListening(state, alert.channelId)) {
      return;
    }
    // In the background, the notification makes the sound.
    if (selectIsInFront(state)) {
      giveCue(core, 'hailed', {isSilent: !selectSettings(state).notificationSounds});
    }
    show(alert);
  }

  socket.on('ptt.alert', alert => (alert.isEmergency ? soundEmergency(alert) : hail(alert)));
  core.onClose(
    watch(store, selectAttendedChannelId, id => {
      if (id) {
        store.dispatch(alertDismissed(id));
      }
    }),
  );
  return soundEmergency;
}
