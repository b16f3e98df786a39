import type {Subject} from '@earshot/protocol';

import {savePushDevice} from '../apis/push';
import type {PushToken} from '../device/alerts/types';
import {selectSettings} from '../redux/settingsSlice';
import type {SessionCore} from '../session/sessionCore';

/** The phone stays awake until it resolves. */
type PushHandler = (id: string) => Promise<void>;

interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** The handler gets the conversation's id. */
  onMessage(handler: PushHandler): void;
  onIncomingCall(handler: PushHandler): void;
  /** For an emergency, or someone talking one to one. */
  onTransmission(handler: PushHandler): void;
}

export function openPushGateway({services, store, http, onClose}: SessionCore): PushGateway {
  const handlers = new Map<Subject['kind'], PushHandler>();
  onClose(services.alerts.push.received.readWith(({kind, id}) => handlers.get(kind)?.(id)));

  return {
    register(token) {
      const hasSound = selectSettings(store.getState()).notificationSounds;
      return savePushDevice(http, {...token, hasSound});
    },
    onMessage: handler => handlers.set('chat', handler),
    onIncomingCall: handler => handlers.set('call', handler),
    onTransmission: handler => handlers.set('emergency', handler).set('talk', handler),
  };
}
