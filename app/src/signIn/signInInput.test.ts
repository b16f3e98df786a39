import {countryOfRegion, searchCountries} from './countries';
import {companyCodeIn} from './invitationLink';
import {toCodeRequest} from './signInForm';
import {readTypedCode} from './typedCode';
import {type TypedNumber, formatTypedNumber} from './typedNumber';

describe('a number', () => {
  const typeKeys = (keys: string, country: TypedNumber['country']) =>
    [...keys].reduce((shown, key) => formatTypedNumber(shown.number + key, shown.country), {
      country,
      number: '',
    });

  it.each([
    ['07400123456', 'GB', '07400 123456'],
    ['7400123456', 'GB', '7400 123456'],
    ['4155552671', 'US', '(415) 555-2671'],
    ['٠٥٠١٢٣٤٥٦٧', 'AE', '050 123 4567'],
  ] as const)('typed as %s in %s is shown as %s', (keys, country, number) => {
    expect(typeKeys(keys, country)).toEqual({country, number});
  });

  it.each([
    ['+4915123456789', 'GB', '+4915123456789'],
    ['004915123456789', 'GB', '+4915123456789'],
    ['00447400123456', 'US', '+447400123456'],
    ['14155552671', 'US', '+14155552671'],
    ['89123456789', 'RU', '+79123456789'],
    ['0111523456789', 'AR', '+5491123456789'],
    ['+2250123456789', 'FR', '+2250123456789'],
    ['+393123456789', 'US', '+393123456789'],
  ] as const)('typed as %s in %s is sent as %s', (keys, country, phoneE164) => {
    expect(toCodeRequest({companyCode: 'NORTH123', ...typeKeys(keys, country)})).toMatchObject({
      phoneE164,
    });
  });

  it('moves the country when it is pasted with a calling code', () => {
    expect(formatTypedNumber('\u202A+44 (0) 7400 123456\u202C', 'US')).toEqual({
      country: 'GB',
      number: '7400 123456',
    });
  });

  it('can be deleted past a closing bracket', () => {
    expect(formatTypedNumber('(415) ', 'US').number).toBe('(415');
  });
});

it.each([
  ['48', '4', '48'],
  ['4', '48', '4'],
  ['٤٨', '', '48'],
  ['481 902', '', '481902'],
  ['77481902', '77', '481902'],
  ['Your code for Quay 4 Ltd is 481902. It lasts 10 minutes.', '', '481902'],
])('reads the code %p, typed over %p, as %p', (typed, before, code) => {
  expect(readTypedCode(typed, before)).toBe(code);
});

it.each([
  ['earshot://join/NORTH123', 'NORTH123'],
  ['https://earshot.example.com/join/north123/?from=sms', 'NORTH123'],
  ['HTTPS://EARSHOT.EXAMPLE.COM/JOIN/NORTH123', 'NORTH123'],
  ['https://other.example.com/join/NORTH123', null],
  ['earshot://join/no', null],
  ['earshot://expo-sharing', null],
])('finds in the link %s the company ID %s', (link, companyCode) => {
  expect(companyCodeIn(link, 'https://earshot.example.com')).toBe(companyCode);
});

describe('the countries', () => {
  const codesFor = (query: string) => searchCountries(query, 'PT').map(({code}) => code);

  it.each([
    ['curacao', 'CW'],
    ['UK', 'GB'],
    ['+971', 'AE'],
  ])('are searched for %s', (query, code) => {
    expect(codesFor(query)).toContain(code);
  });

  it('start with the chosen one, and then follow the alphabet', () => {
    expect(codesFor('').slice(0, 4)).toEqual(['PT', 'AF', 'AX', 'AL']);
  });

  it('have a default for a region without phone numbers', () => {
    expect(countryOfRegion('419')).toBe('US');
  });
});
