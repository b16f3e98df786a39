import {isLive} from '../calls/callMachine';
import type {Press} from '../device/alerts/types';
import {noticeTapped} from '../redux/alertsSlice';
import {selectCall} from '../redux/callSlice';
import type {Session} from '../session/openSession';

/** Acts on a notification's buttons, with or without a screen. */
export function followPresses({
  services,
  socket,
  store,
  calls,
  inBackground,
  onClose,
}: Session): void {
  /** A push shows its buttons before the app has connected and heard of the call. */
  let earlyPress: Press | null = null;

  function actOnCall(press: Press): void {
    const call = selectCall(store.getState());
    if (!isLive(call) || call.callId !== press.subject.id) {
      earlyPress = press;
      return;
    }
    earlyPress = null;
    if (press.action === 'accept') {
      inBackground(calls.accept());
    } else if (press.action === 'open') {
      calls.restore();
    } else {
      calls.hangUp();
    }
  }

  function act(press: Press): void {
    if (press.subject.kind === 'call') {
      actOnCall(press);
    } else {
      calls.minimise();
      store.dispatch(noticeTapped(press.subject));
    }
    // A button can wake the app without bringing it to the front.
    socket.probe();
  }

  socket.on('call.incoming', () => {
    if (earlyPress) {
      actOnCall(earlyPress);
    }
  });
  onClose(services.alerts.presses.readWith(act));
}
