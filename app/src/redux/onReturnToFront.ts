import type {Cancel} from '../device/types';
import {selectIsInFront} from './connectionSlice';
import type {AppStore} from './store';
import {watch} from './watch';

/** Calls back each time that the app comes back from the background. */
export function onReturnToFront(store: AppStore, onReturn: () => void): Cancel {
  return watch(store, selectIsInFront, isInFront => {
    if (isInFront) {
      onReturn();
    }
  });
}
