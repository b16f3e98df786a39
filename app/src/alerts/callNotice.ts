import type {LiveCall} from '../calls/callMachine';
import type {Notice} from '../device/alerts/types';
import type {ChatMessage} from '../messenger/types';
import {selectCall} from '../redux/callSlice';
import {selectIsInFront} from '../redux/connectionSlice';
import {selectEmployeeName} from '../redux/directorySlice';
import {onReturnToFront} from '../redux/onReturnToFront';
import type {RootState} from '../redux/slices';
import {watch} from '../redux/watch';
import type {Session} from '../session/openSession';

function selectUnseenRing(state: RootState): LiveCall | null {
  const call = selectCall(state);
  return call.phase === 'incoming' && !selectIsInFront(state) ? call : null;
}

function noticeOf(state: RootState, {callId, peerId}: LiveCall): Notice {
  return {
    subject: {kind: 'call', id: callId},
    title: selectEmployeeName(state, peerId),
    lines: ['Incoming call'],
    arrival: 'sounding',
  };
}

/** Shows a notification for as long as a call rings with the app out of sight. */
export function startCallNotice({
  services,
  store,
  messenger,
  inBackground,
  onClose,
}: Session): void {
  const {tray} = services.alerts;

  /** Goes by the tray, since a push may have left one for a call that this app never heard of. */
  async function dropEnded(): Promise<void> {
    const calls = (await tray.list()).filter(({kind}) => kind === 'call');
    const ringingId = selectUnseenRing(store.getState())?.callId;
    await Promise.all(calls.filter(({id}) => id !== ringingId).map(call => tray.cancel(call)));
  }

  function follow(ring: LiveCall | null): void {
    if (ring) {
      inBackground(tray.show(noticeOf(store.getState(), ring)));
    }
    inBackground(dropEnded());
  }

  function followMissed(messages: ChatMessage[]): void {
    if (messages.some(message => message.kind === 'system')) {
      inBackground(dropEnded());
    }
  }

  onClose(messenger.on('arrived', followMissed));
  onClose(watch(store, selectUnseenRing, follow));
  onClose(onReturnToFront(store, () => inBackground(dropEnded())));
  if (selectIsInFront(store.getState())) {
    inBackground(dropEnded());
  }
}
