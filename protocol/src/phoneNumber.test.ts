import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import {getCountries, getExampleNumber} from 'libphonenumber-js/max';
import {describe, expect, it} from 'vitest';

import {countryField, formatPhoneNumber, phoneE164Field, readPhoneNumber} from './phoneNumber';

describe('reading a phone number', () => {
  it.each([
    '07400 765432',
    '+44 (0)7400 765432',
    '(+44) 7400-765-432',
    '0044 7400 765432',
    '447400765432',
    '7400765432',
    '7,400,765,432',
    "'+447400765432",
    '="07400765432"',
    'tel:+447400765432',
    '\u202A+44\u00A07400\u2011765432\u202C',
    '＋４４ ７４００ ７６５４３２',
    '٠٧٤٠٠٧٦٥٤٣٢',
    '०७४००७६५४३२',
    '๐๗๔๐๐๗๖๕๔๓๒',
  ])('reads %s as the same British mobile', typed => {
    expect(readPhoneNumber(typed, 'GB')).toEqual({phoneE164: '+447400765432'});
  });

  it.each([
    ['US', '(202) 555-0142', '+12025550142'],
    ['US', '+49 170 1234567', '+491701234567'],
    ['US', '0049 170 1234567', '+491701234567'],
    ['DE', '0170/1234567', '+491701234567'],
    ['FR', '06.98.76.54.00', '+33698765400'],
    ['BR', '(21) 99876-5432', '+5521998765432'],
  ])('in %s reads %s as %s', (country, typed, phoneE164) => {
    expect(readPhoneNumber(typed, country)).toEqual({phoneE164});
  });

  it('does not take the decimal zero of a spreadsheet for a digit', () => {
    expect(readPhoneNumber('1701234567.0', 'DE')).toEqual({phoneE164: '+491701234567'});
  });

  it('reads the national form of a mobile number in every country', () => {
    const misread = getCountries().filter(country => {
      const example = getExampleNumber(country, examples)!;
      return readPhoneNumber(example.formatNational(), country).phoneE164 !== example.number;
    });

    expect(misread).toEqual([]);
  });

  it.each([
    ['', 'Enter a mobile number'],
    ['n/a', 'Enter a mobile number'],
    ['4,47401E+11', 'The spreadsheet shortened this number'],
    ['0161 496 0123', 'A landline cannot receive the code'],
    ['0909 879 0123', 'Only a mobile number can receive the code'],
    ['07400 7654', 'This number is too short'],
    ['07400 76543210', 'This number is too long'],
    ['491701234567', 'Put + before the country code'],
    ['07400 765432 ext. 4', 'Enter one number, with nothing else beside it'],
    ['+447400765432 / +447400765433', 'Enter one number, with nothing else beside it'],
  ])('refuses "%s": %s', (typed, problem) => {
    expect(readPhoneNumber(typed, 'GB')).toEqual({problem});
  });

  it('answers any text with a number or a problem', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), typed => {
        expect(Object.keys(readPhoneNumber(typed, 'GB'))).toHaveLength(1);
      }),
      {seed: 1},
    );
  });
});

describe('phone fields', () => {
  it('groups a number for display', () => {
    expect(formatPhoneNumber('+447400765432')).toBe('+44 7400 765432');
  });

  it('parses two spellings of a number to one value', () => {
    expect(phoneE164Field.parse('+4407400765432')).toBe('+447400765432');
  });

  it('refuses a number with no country code', () => {
    const {error} = phoneE164Field.safeParse('07400765432');

    expect(error?.issues[0]?.message).toBe('Put + before the country code');
  });

  it('refuses a country that does not exist', () => {
    expect(countryField.safeParse('ZZ').success).toBe(false);
  });
});
