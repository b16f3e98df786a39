import type {CardsDevice} from '@earshot/app/src/device/cards/types';

export function createBrowserCards(): CardsDevice {
  return {};
}
