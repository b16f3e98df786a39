import type {Services} from './device/services';
import {foregroundChanged, networkChanged} from './redux/connectionSlice';
import {type AppStore, createStore} from './redux/store';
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
  rehydrated.then(() => account.restore()).catch(services.crashReports.report);
  return {services, store, account};
}
