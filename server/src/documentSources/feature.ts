import type {Feature} from '../feature';
import type {Services} from '../services';

export function documentSourcesFeature(_services: Services): Feature {
  return {};
}
