import {HOUR_MS, SECOND_MS} from '@earshot/protocol';

import type {Feature} from '../feature';
import type {Services} from '../services';
import {sendDueInvitations} from './sendInvitations';
import {forgetOldTallies} from './tallies';

export function smsFeature(services: Services): Feature {
  return {
    sweeps: [
      {name: 'invitations', everyMs: SECOND_MS, run: () => sendDueInvitations(services)},
      {name: 'tallies', everyMs: HOUR_MS, run: () => forgetOldTallies(services)},
    ],
  };
}
