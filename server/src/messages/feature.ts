import type {Feature} from '../feature';
import type {Services} from '../services';

export function messagesFeature(_services: Services): Feature {
  return {};
}
