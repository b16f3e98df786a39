import {linkChanged, selectNetwork} from '../redux/connectionSlice';
import {onReturnToFront} from '../redux/onReturnToFront';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

/** Shows the state of the socket, and reconnects as soon as the phone gives a reason to. */
export function stayConnected({socket, store, onClose}: SessionCore): void {
  store.dispatch(linkChanged('starting'));
  socket.on('session.ready', () => store.dispatch(linkChanged('online')));
  socket.on('down', () => store.dispatch(linkChanged('offline')));
  onClose(watch(store, selectNetwork, () => socket.reconnectNow()));
  onClose(onReturnToFront(store, () => socket.probe()));
}
