import type {Feature} from '../feature';
import type {Services} from '../services';

export function auditFeature(_services: Services): Feature {
  return {};
}
