import {createHash} from 'node:crypto';

import type {Settings} from '@earshot/server/src/settings/settings';

const PLENTY = 1_000_000_000;
/** The dashboard shows this one. It is enough to invite and sign in 40,000 people. */
const TEXTS_PER_COMPANY_PER_DAY = 100_000;

/** Limits are high here: texts cost nothing, and load tests must not be throttled. */
export function devSettings(
  places: Pick<Settings, 'databaseUrl' | 'publicUrl' | 'dashboardDir'>,
): Settings {
  return {
    ...places,
    masterKey: createHash('sha256').update('Earshot development key').digest(),
    trustedProxies: [],
    appLinks: {},
    privateSourceAddresses: [new URL(places.publicUrl).hostname],
    smsPolicy: {
      allowedCountries: null,
      perNumberPerDay: PLENTY,
      perFreeCompanyPerDay: TEXTS_PER_COMPANY_PER_DAY,
      perPaidCompanyPerDay: TEXTS_PER_COMPANY_PER_DAY,
      perServerPerDay: PLENTY,
      signUpsPerAddressPerDay: PLENTY,
      refusalsPerAddressPerHour: PLENTY,
    },
    rates: {
      requestsPerMinute: PLENTY,
      messagesPerMinute: PLENTY,
      framesPerTenSeconds: PLENTY,
      socketsPerSession: PLENTY,
    },
  };
}
