import type {Duty} from '../device/alerts/types';
import {selectIsInFront} from '../redux/connectionSlice';
import type {SessionCore} from '../session/sessionCore';
import {selectDuty} from './duty';

/**
 * Makes the foreground service follow what is going on. Android ends an app that, while it cannot
 * be seen, starts the service (since Android 12) or adds the microphone to it (since 14).
 */
export function keepRunning({services, store, inBackground, onClose}: SessionCore): void {
  const {service, callWindow} = services.alerts;
  let running: Duty | null = null;

  function review(): void {
    const state = store.getState();
    const isSeen = selectIsInFront(state) || callWindow.isInFront();
    if (!running && !isSeen) {
      return;
    }
    const isRecording = running?.jobs.includes('microphone') ?? false;
    const duty = selectDuty(state, isSeen || isRecording);
    if (JSON.stringify(duty) !== JSON.stringify(running)) {
      running = duty;
      inBackground(duty ? service.run(duty) : service.stop());
    }
  }

  onClose(() => service.stop());
  onClose(store.subscribe(review));
  onClose(callWindow.subscribe(review));
  review();
}
