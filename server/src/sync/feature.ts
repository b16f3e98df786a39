import type {Feature} from '../feature';
import type {Services} from '../services';

export function syncFeature(_services: Services): Feature {
  return {};
}
