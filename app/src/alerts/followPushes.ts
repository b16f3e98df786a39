import {SECOND_MS} from '@earshot/protocol';

import {selectIsInFront} from '../redux/connectionSlice';
import {selectSettings} from '../redux/settingsSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';
import type {ChatNotices} from './chatNotices';
import {openPushGateway} from './pushGateway';

/** iOS allows a push 30 seconds in all. */
const AWAKE_MS = 20 * SECOND_MS;

/** A push only wakes the app. What it was about then comes through the socket, as always. */
export function followPushes(core: SessionCore, chats: ChatNotices): void {
  const {services, socket, store, inBackground, onClose} = core;
  const gateway = openPushGateway(core);

  async function register(): Promise<void> {
    const token = await services.alerts.push.readToken();
    if (token) {
      await gateway.register(token);
    }
  }

  async function wake(): Promise<void> {
    if (!selectIsInFront(store.getState())) {
      socket.probe();
      await new Promise<void>(resolve => services.clock.after(AWAKE_MS, resolve));
    }
  }

  gateway.onMessage(conversationId => {
    chats.takeOverFromPush(conversationId);
    return wake();
  });
  gateway.onIncomingCall(wake);
  gateway.onTransmission(wake);

  const registerSoon = (): void => inBackground(register());
  socket.on('session.ready', registerSoon);
  onClose(watch(store, state => selectSettings(state).notificationSounds, registerSoon));
}
