import type {Feature} from '../feature';
import type {Services} from '../services';

export function callsFeature(_services: Services): Feature {
  return {};
}
