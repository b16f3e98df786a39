import type {CardsDevice} from '../../src/device/cards/types';

export function createFakeCards() {
  return {} satisfies CardsDevice;
}
