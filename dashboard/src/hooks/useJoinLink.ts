import {useMe} from './useMe';

/** The link that opens the phone app with this company's ID filled in. */
export function useJoinLink(): string {
  return `${window.location.origin}/join/${useMe().company.code}`;
}
