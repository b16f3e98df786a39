import type {Feature} from '../feature';
import type {Services} from '../services';

export function channelsFeature(_services: Services): Feature {
  return {};
}
