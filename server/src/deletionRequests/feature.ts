import type {Feature} from '../feature';
import type {Services} from '../services';

export function deletionRequestsFeature(_services: Services): Feature {
  return {};
}
