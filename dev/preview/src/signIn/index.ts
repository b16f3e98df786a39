import type {SignInDevice} from '@earshot/app/src/device/signIn/types';

export function createBrowserSignIn(): SignInDevice {
  return {};
}
