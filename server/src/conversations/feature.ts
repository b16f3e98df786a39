import type {Feature} from '../feature';
import type {Services} from '../services';

export function conversationsFeature(_services: Services): Feature {
  return {};
}
