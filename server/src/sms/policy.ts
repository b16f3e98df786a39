import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

import {Refusal} from '../refusal';

/** How much SMS may be sent, since each one costs the operator money. A day ends at 00:00 UTC. */
export interface SmsPolicy {
  /** ISO 3166 codes of the countries that may be texted, or null for all. */
  allowedCountries: string[] | null;
  perNumberPerDay: number;
  perFreeCompanyPerDay: number;
  perPaidCompanyPerDay: number;
  perServerPerDay: number;
  signUpsPerAddressPerDay: number;
  refusalsPerAddressPerHour: number;
}

/** A free company can invite 600 people in a day and sign them in, and a paid one 10,000. */
export const DEFAULT_SMS_POLICY: SmsPolicy = {
  allowedCountries: null,
  perNumberPerDay: 10,
  perFreeCompanyPerDay: 1500,
  perPaidCompanyPerDay: 25_000,
  perServerPerDay: 30_000,
  signUpsPerAddressPerDay: 10,
  refusalsPerAddressPerHour: 300,
};

/** Why the operator does not text this number, if they do not. */
export function countryProblem(
  {allowedCountries}: SmsPolicy,
  phoneE164: string,
): string | undefined {
  if (allowedCountries === null) {
    return undefined;
  }
  const country = parsePhoneNumberFromString(phoneE164)?.country;
  return country && allowedCountries.includes(country)
    ? undefined
    : 'This server does not send SMS to that country';
}

export function requireAllowedCountry(policy: SmsPolicy, phoneE164: string): void {
  const problem = countryProblem(policy, phoneE164);
  if (problem) {
    throw new Refusal(400, 'country_not_allowed', problem);
  }
}
