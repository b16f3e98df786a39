import type {CardsDevice} from './types';

export function createCardsDevice(): CardsDevice {
  return {};
}
