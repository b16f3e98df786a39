import {
  type CountryCode,
  type PhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';
import {z} from 'zod';

/** A mobile number in E.164 form, or a sentence that tells its author what to mend. */
export type PhoneReading =
  {phoneE164: string; problem?: undefined} | {phoneE164?: undefined; problem: string};

const DIGIT = /\p{Nd}/u;
const SCIENTIFIC_NOTATION = /^\+?\d([.,]\d+)?e\+?\d+$/i;
const ZERO_DECIMALS = /^(\+?[1-9]\d{6,})[.,]00?$/;
const DIGITS_AND_PUNCTUATION = /^\(?\+?[\d().,/·_[\]\p{Pd}−ー]+$/u;

/** Rewrites the digits of any script, such as ٠٥ or ०५, as 0 to 9. */
export function toAsciiDigits(typed: string): string {
  return typed.replace(/(?![0-9])\p{Nd}/gu, digit => {
    // Unicode keeps every script's digits together, in runs of ten that start at zero.
    const codePoint = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) {
      before += 1;
    }
    return String(before % 10);
  });
}

/** Drops what pasting and spreadsheets add: spaces, direction marks, quotes, `tel:` and `.0`. */
function withoutWrapping(typed: string): string {
  return toAsciiDigits(typed.normalize('NFKC'))
    .replace(/[\s\p{Cf}'‘’"“”]/gu, '')
    .replace(/^(=|tel:)/i, '')
    .replace(ZERO_DECIMALS, '$1');
}

function validNumber(dialled: string, country?: CountryCode): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(dialled, country);
  return number?.isValid() ? number : undefined;
}

function whyInvalid(dialled: string, country?: CountryCode): string {
  const length = validatePhoneNumberLength(dialled, country);
  // A mobile that lacks a digit or two may still be as long as the country's other numbers.
  const lacksDigits = ['0', '00'].some(more => validNumber(dialled + more, country));
  if (length === 'TOO_SHORT' || lacksDigits) {
    return 'This number is too short';
  }
  if (!dialled.startsWith('+') && (!country || validNumber(`+${dialled}`))) {
    return 'Put + before the country code';
  }
  return length === 'TOO_LONG' ? 'This number is too long' : 'This is not a valid mobile number';
}

function asMobile(number: PhoneNumber): PhoneReading {
  switch (number.getType()) {
    case 'MOBILE':
    case 'FIXED_LINE_OR_MOBILE':
      return {phoneE164: number.number};
    case 'FIXED_LINE':
      return {problem: 'A landline cannot receive the code'};
    default:
      return {problem: 'Only a mobile number can receive the code'};
  }
}

/** Reads a number as a person typed it. One with no country code belongs to `defaultCountry`. */
export function readPhoneNumber(typed: string, defaultCountry?: string): PhoneReading {
  const text = withoutWrapping(typed);
  if (!/\d/.test(text)) {
    return {problem: 'Enter a mobile number'};
  }
  if (SCIENTIFIC_NOTATION.test(text)) {
    return {problem: 'The spreadsheet shortened this number'};
  }
  if (!DIGITS_AND_PUNCTUATION.test(text)) {
    return {problem: 'Enter one number, with nothing else beside it'};
  }
  const country = defaultCountry && isSupportedCountry(defaultCountry) ? defaultCountry : undefined;
  const dialled = text.replace(/[^\d+]/g, '');
  // People write 00 for + even where the local prefix for calling abroad is another.
  const number = validNumber(dialled, country) ?? validNumber(dialled.replace(/^00/, '+'));
  return number ? asMobile(number) : {problem: whyInvalid(dialled, country)};
}

/** `+447400123456` as `+44 7400 123456`. */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** A mobile number with its country code, parsed to E.164 so that equal numbers compare equal. */
export const phoneE164Field = z
  .string()
  .max(64, 'This number is too long')
  .transform((typed, context) => {
    const {phoneE164, problem} = readPhoneNumber(typed);
    if (phoneE164 === undefined) {
      context.addIssue(problem);
      return z.NEVER;
    }
    return phoneE164;
  });

/** An ISO 3166 country code, such as `GB`. */
export const countryField = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), 'Choose a country');
