import type {Pin} from '../../../location/pins';

const collator = new Intl.Collator();

export function byName(pins: Pin[], nameOf: (pin: Pin) => string): Pin[] {
  return [...pins].sort((one, other) => collator.compare(nameOf(one), nameOf(other)));
}
