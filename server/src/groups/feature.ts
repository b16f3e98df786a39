import type {Feature} from '../feature';
import type {Services} from '../services';

export function groupsFeature(_services: Services): Feature {
  return {};
}
