import type {Feature} from '../feature';
import type {Services} from '../services';

export function staffImportFeature(_services: Services): Feature {
  return {};
}
