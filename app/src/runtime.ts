import type {Services} from './device/services';
import {selectAccountPhase} from './redux/accountSlice';
import {
  foregroundChanged,
  networkChanged,
  selectIsInFront,
  selectNetwork,
} from './redux/connectionSlice';
import {type AppStore, createStore} from './redux/store';
import {watch} from './redux/watch';
import {Account} from './session/account';

export interface Runtime {
  services: Services;
  store: AppStore;
  account: Account;
}

/** The app without its screens. It runs outside React, since a phone in a pocket draws nothing. */
export function startRuntime(services: Services): Runtime {
  const {store, rehydrated} = createStore(services.settingsStorage);
  store.dispatch(foregroundChanged(services.foreground.isInFront()));
  services.foreground.subscribe(isInFront => store.dispatch(foregroundChanged(isInFront)));
  services.network.subscribe(network => store.dispatch(networkChanged(network)));

  const account = new Account(services, store);
  watch(store, selectNetwork, ({isConnected}) => {
    if (isConnected) {
      account.checkWithServer();
    }
  });
  watch(store, selectIsInFront, isInFront => {
    if (isInFront && selectAccountPhase(store.getState()) === 'unreadable') {
      // An iPhone's keychain is shut until the first unlock, and a push may start the app before it.
      void account.restore();
    } else if (isInFront) {
      account.checkWithServer();
    }
  });
  void rehydrated.then(() => account.restore());
  return {services, store, account};
}
