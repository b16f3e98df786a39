import type {Feature} from '../feature';
import type {Services} from '../services';

export function presenceFeature(_services: Services): Feature {
  return {};
}
