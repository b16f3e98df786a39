import type {Feature} from '../feature';
import type {Services} from '../services';

export function smsFeature(_services: Services): Feature {
  return {};
}
