import type {Feature} from '../feature';
import type {Services} from '../services';

export function attachmentsFeature(_services: Services): Feature {
  return {};
}
