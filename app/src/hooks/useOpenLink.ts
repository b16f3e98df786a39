import {openURL} from 'expo-linking';

import {useServices} from '../contexts/RuntimeContext';

/** Hands a web, `tel:` or `mailto:` address to the app that the phone has for it. */
export function useOpenLink(): (url: string) => void {
  const {toast} = useServices();
  return url => void openURL(url).catch(() => toast.show('No app on this phone can open that'));
}
