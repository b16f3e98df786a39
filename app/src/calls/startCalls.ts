import {EventEmitter} from 'eventemitter3';

import type {Samples} from '../device/audio/types';
import type {Cancel} from '../device/types';
import {ensurePermission} from '../permissions/ensurePermission';
import {callMinimised, callMuted, loudspeakerSwitched} from '../redux/callSlice';
import {selectNetwork} from '../redux/connectionSlice';
import type {SessionCore} from '../session/sessionCore';
import {isLive} from './callMachine';
import {startCallSound} from './callSound';
import {clearEndedCalls} from './endedCalls';
import {Signalling} from './signalling';

export interface Calls {
  /** Asks for the microphone first. During another call, it brings that call back on screen. */
  place(employeeId: string): Promise<void>;
  /** Asks for the microphone first. If that is refused, the call rings on. */
  accept(): Promise<void>;
  /** Declines an incoming call, and ends any other. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setLoudspeaker(isOn: boolean): void;
  /** Shrinks a call to its bar, or closes one that has ended. An incoming call stays on screen. */
  minimise(): void;
  restore(): void;
  /** Follows the other side's voice, which changes too often for the store. */
  onHeard(listener: (samples: Samples) => void): Cancel;
}

export async function startCalls(core: SessionCore): Promise<Calls> {
  const {services, store} = core;
  const voice = new EventEmitter<{heard: [Samples]}>();
  const signalling = new Signalling(core);
  startCallSound(core, {
    onHeard: samples => voice.emit('heard', samples),
    onMicrophoneFailed: () => signalling.leave('microphoneFailed'),
  });
  clearEndedCalls(core, () => signalling.dismiss());

  return {
    async place(employeeId) {
      if (isLive(signalling.call)) {
        store.dispatch(callMinimised(false));
      } else if (await ensurePermission(core, 'microphone')) {
        signalling.place(services.random.uuid(), employeeId);
        if (!core.socket.isReady && !selectNetwork(store.getState()).isConnected) {
          signalling.leave('offline');
        }
      }
    },
    async accept() {
      const {call} = signalling;
      if (call.phase === 'incoming' && (await ensurePermission(core, 'microphone'))) {
        signalling.accept(call.callId);
      }
    },
    hangUp: () => signalling.leave('hungUp'),
    setMuted: isMuted => store.dispatch(callMuted(isMuted)),
    setLoudspeaker: isOn => store.dispatch(loudspeakerSwitched(isOn)),
    minimise() {
      if (!isLive(signalling.call)) {
        signalling.dismiss();
      } else if (signalling.call.phase !== 'incoming') {
        store.dispatch(callMinimised(true));
      }
    },
    restore: () => store.dispatch(callMinimised(false)),
    onHeard(listener) {
      voice.on('heard', listener);
      return () => voice.off('heard', listener);
    },
  };
}
