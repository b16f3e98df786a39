import {AppState} from 'react-native';

import type {Foreground} from './types';

export const foreground: Foreground = {
  isInFront: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
