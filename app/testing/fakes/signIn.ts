import type {SignInDevice} from '../../src/device/signIn/types';

export function createFakeSignIn() {
  return {} satisfies SignInDevice;
}
