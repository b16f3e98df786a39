import {z} from 'zod';

import type {Me} from './accounts';
import {type Instant, nameField, optionalLineField} from './fields';
import {CODE_DIGITS} from './limits';
import {countryField, phoneE164Field, readPhoneNumber, toAsciiDigits} from './phoneNumber';

const MAX_TYPED_CHARACTERS = 64;

/** Reads a code whatever its letter case, spacing, dashes or script of digits. */
function tidyCode(typed: string): string {
  return toAsciiDigits(typed.normalize('NFKC'))
    .replace(/[\s\p{Cf}\p{Pd}]/gu, '')
    .toUpperCase();
}

function typedCodeField(shape: RegExp, problem: string): z.ZodType<string, string> {
  return z
    .string(problem)
    .max(MAX_TYPED_CHARACTERS, problem)
    .transform(tidyCode)
    .pipe(z.string().regex(shape, problem));
}

export const companyCodeField = typedCodeField(
  /^[A-Z0-9]{6,12}$/,
  'A company ID is 6 to 12 letters (A to Z) and digits',
);

export const smsCodeField = typedCodeField(
  new RegExp(`^\\d{${CODE_DIGITS}}$`),
  `Enter the ${CODE_DIGITS} digits from the SMS`,
);

/** Numbering plans change, so at sign-in the staff list judges any number of the right form. */
const signInNumberField = z
  .string('Enter a mobile number')
  .max(MAX_TYPED_CHARACTERS, 'This number is too long')
  .transform(typed => readPhoneNumber(typed).phoneE164 ?? typed)
  .pipe(z.e164('Enter a mobile number with its country code'));

/**
 * `POST /auth/code`, answered by `CodeSent`. Refused with `unknown_company` (404), `not_invited`
 * (403), `locked`, `sms_budget` or `slow_down` (429), or `sms_failed` (503).
 */
export const signInCodeRequest = z.object({
  companyCode: companyCodeField,
  phoneE164: signInNumberField,
});
export type SignInCodeRequest = z.output<typeof signInCodeRequest>;

export interface CodeSent {
  /** Asking again sooner is no error, but sends nothing: the code on its way is still good. */
  resendAfterS: number;
}

/**
 * `POST /auth/verify`, answered by `SignedIn`. Refused as above, or with `wrong_code` or
 * `code_expired` (400) and `triesLeft`. `locked` comes with `lockedUntil` and `retryAfterS`.
 */
export const signInRequest = signInCodeRequest.extend({
  code: smsCodeField,
  deviceName: optionalLineField,
  /** The dashboard's way in, for administrators: the answer has a cookie in place of `token`. */
  cookie: z.boolean().optional(),
});
export type SignInRequest = z.output<typeof signInRequest>;

export interface SignedIn extends Me {
  token: string;
}

/** `POST /companies/code`, answered by 204. */
export const signUpCodeRequest = z.object({phoneE164: phoneE164Field});

/** `POST /companies`, answered by `Me` and the dashboard's cookie. */
export const signUpRequest = signUpCodeRequest.extend({
  name: nameField,
  country: countryField,
  adminName: nameField,
  code: smsCodeField,
});
export type SignUpRequest = z.output<typeof signUpRequest>;

/**
 * `POST /me/new-number/confirm`, answered by `MyAccount`. `POST /me/new-number/code` texts the code
 * to the new number, and `DELETE /me/new-number` turns the number down.
 */
export const confirmNumberRequest = z.object({code: smsCodeField});

/** `GET /me/devices` and `GET /admin/employees/:id/devices` answer `{devices}`. */
export interface Device {
  id: string;
  name: string | null;
  signedInAt: Instant;
  lastUsedAt: Instant;
  /** Whether it is the one that is asking. */
  isCurrent: boolean;
}
