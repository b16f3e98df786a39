import {AppState} from 'react-native';

import {callWindow} from './alerts/callWindow';
import type {Foreground} from './types';

/** A call over the lock screen makes the app active too, while nobody can see its chats. */
function isInFront(state: string | null | undefined): boolean {
  return state === 'active' && !callWindow.isInFront();
}

export const foreground: Foreground = {
  isInFront: () => isInFront(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(isInFront(state)));
    return () => subscription.remove();
  },
};
