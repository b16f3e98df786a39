import type {Feature} from '../feature';
import type {Services} from '../services';

export function locationsFeature(_services: Services): Feature {
  return {};
}
