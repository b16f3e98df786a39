import {type Store, type UnknownAction, configureStore} from '@reduxjs/toolkit';
import {type Storage, persistReducer, persistStore} from 'redux-persist';

import {phoneWiped} from './accountSlice';
import {type RootState, allSlices} from './slices';

export type AppStore = Store<RootState>;

/** Small slices only: each is written whole at every change. Messages live in SQLite. */
const PERSISTED: (keyof RootState)[] = ['settings', 'listening'];

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && phoneWiped.match(action)) {
    // These belong to the phone rather than to an employee.
    const {account, connection} = state;
    return allSlices({account, connection}, action);
  }
  return allSlices(state, action);
}

export function createStore(storage: Storage): {store: AppStore; rehydrated: Promise<void>} {
  const store = configureStore({
    reducer: persistReducer(
      {key: 'earshot', version: 1, storage, whitelist: PERSISTED, timeout: 0},
      rootReducer,
    ),
    // These checks walk the whole state at each action, which a large directory makes slow.
    middleware: defaults => defaults({immutableCheck: false, serializableCheck: false}),
  });
  const rehydrated = new Promise<void>(resolve => persistStore(store, null, resolve));
  return {store, rehydrated};
}
