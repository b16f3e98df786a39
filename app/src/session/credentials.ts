import type {MyAccount} from '@earshot/protocol';

import type {Services} from '../device/services';

const CREDENTIALS_KEY = 'credentials';
/** Kept with the app's own files, since an iPhone's keychain outlives an uninstall and they do not. */
const SIGNED_IN_KEY = 'signedIn';

export interface Credentials {
  token: string;
  databaseKey: string;
  me: MyAccount;
  isExpired?: boolean;
}

export async function readCredentials({secureStore}: Services): Promise<Credentials | null> {
  const json = await secureStore.get(CREDENTIALS_KEY);
  return json ? JSON.parse(json) : null;
}

export async function wereSavedByThisInstall({settingsStorage}: Services): Promise<boolean> {
  return (await settingsStorage.getItem(SIGNED_IN_KEY)) !== null;
}

export async function saveCredentials(services: Services, credentials: Credentials): Promise<void> {
  await services.secureStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
  await services.settingsStorage.setItem(SIGNED_IN_KEY, 'true');
}

export async function forgetCredentials(services: Services): Promise<void> {
  await Promise.all([
    services.secureStore.remove(CREDENTIALS_KEY),
    services.settingsStorage.removeItem(SIGNED_IN_KEY),
  ]);
}
