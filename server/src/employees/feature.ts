import type {Feature} from '../feature';
import type {Services} from '../services';

export function employeesFeature(_services: Services): Feature {
  return {};
}
