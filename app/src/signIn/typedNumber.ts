import {
  type CountryCode,
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import {toAsciiDigits} from '@earshot/protocol';

import {callingCodeOf} from './countries';

export interface TypedNumber {
  country: CountryCode;
  number: string;
}

function grouped(dialled: string, country: CountryCode): string {
  const national = formatIncompletePhoneNumber(dialled, country);
  if (national !== dialled || /^[+0]/.test(dialled)) {
    return national;
  }
  // Without its leading 0, a number is grouped only when it follows the calling code.
  const callingCode = callingCodeOf(country);
  return formatIncompletePhoneNumber(callingCode + dialled)
    .slice(callingCode.length)
    .trim();
}

/** Formats a number as it is typed. A whole one with a calling code moves the country picker. */
export function formatTypedNumber(typed: string, country: CountryCode): TypedNumber {
  const dialled = parseIncompletePhoneNumber(toAsciiDigits(typed.normalize('NFKC')));
  const whole = parsePhoneNumberFromString(dialled.replace(/^00/, '+'));
  if (whole?.country && whole.isValid()) {
    const number = whole.formatInternational().slice(callingCodeOf(whole.country).length).trim();
    return {country: whole.country, number};
  }
  // A closing bracket at the end would come back each time that it was deleted.
  return {country, number: grouped(dialled, country).replace(/\)$/, '')};
}
