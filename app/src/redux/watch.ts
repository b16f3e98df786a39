import type {Cancel} from '../device/types';
import type {RootState} from './slices';
import type {AppStore} from './store';

/** `useAppSelector` for code outside React: calls back each time the selected value changes. */
export function watch<T>(
  store: AppStore,
  select: (state: RootState) => T,
  onChange: (value: T, previous: T) => void,
): Cancel {
  let current = select(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous) {
      onChange(current, previous);
    }
  });
}
