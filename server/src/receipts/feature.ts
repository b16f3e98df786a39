import type {Feature} from '../feature';
import type {Services} from '../services';

export function receiptsFeature(_services: Services): Feature {
  return {};
}
