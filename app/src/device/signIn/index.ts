import type {SignInDevice} from './types';

export function createSignInDevice(): SignInDevice {
  return {};
}
