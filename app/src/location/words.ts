import type {Instant, LocationPayload} from '@earshot/protocol';

import type {Point} from '../device/places/types';
import {timeOfDay} from '../format/time';

export const SHARING_TITLE = 'Sharing your location';

/** "Until 10:41" or "Until turned off". */
export function untilWhen(expiresAt: Instant | null): string {
  return `Until ${expiresAt === null ? 'turned off' : timeOfDay(expiresAt)}`;
}

/** "39.25040, -76.53810", which is exact to about a metre. */
export function coordinates({lat, lng}: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "Accurate to 8 m". A phone that cannot tell reports zero. */
export function accuracy({accuracyM}: LocationPayload): string | null {
  if (!accuracyM) {
    return null;
  }
  return accuracyM < 1000
    ? `Accurate to ${Math.ceil(accuracyM)} m`
    : `Accurate to ${Math.ceil(accuracyM / 1000)} km`;
}
