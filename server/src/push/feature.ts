import type {Feature} from '../feature';
import type {Services} from '../services';

export function pushFeature(_services: Services): Feature {
  return {};
}
