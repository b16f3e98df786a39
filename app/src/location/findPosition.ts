import {type Position, SECOND_MS} from '@earshot/protocol';

import {Refused} from '../apis/failure';
import type {Services} from '../device/services';

const PATIENCE_MS = 20 * SECOND_MS;

const SWITCHED_OFF = {
  code: 'location_off',
  message: 'Location is switched off on this phone. Switch it on and try again.',
};
const NO_POSITION = {
  code: 'no_position',
  message: 'Your position could not be found. Try again outdoors or near a window.',
};

export async function requireLocationOn({places}: Services): Promise<void> {
  if (!(await places.isSwitchedOn())) {
    throw new Refused(SWITCHED_OFF);
  }
}

/** For a person who is waiting: it gives up after a while, and says what to do. */
export async function findPosition(services: Services): Promise<Position> {
  await requireLocationOn(services);
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Refused(NO_POSITION));
    const cancelTimer = services.clock.after(PATIENCE_MS, giveUp);
    void services.places.locate().then(resolve, giveUp).finally(cancelTimer);
  });
}
