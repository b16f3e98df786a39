import type {Feature} from '../feature';
import type {Services} from '../services';

export function companiesFeature(_services: Services): Feature {
  return {};
}
