import english from 'i18n-iso-countries/langs/en.json';
import {type CountryCode, getCountryCallingCode, isSupportedCountry} from 'libphonenumber-js/max';

import {foldForSearch} from '@earshot/protocol';

export interface Country {
  code: CountryCode;
  name: string;
  /** Its names, ISO code and calling code, as `searchCountries` compares them. */
  searchText: string;
}

const FALLBACK_COUNTRY = 'US';
/** From a capital letter to the symbol that spells it in a flag. */
const FLAG_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function callingCodeOf(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

export function flagOf(country: CountryCode): string {
  return String.fromCodePoint(
    ...[...country].map(letter => letter.charCodeAt(0) + FLAG_LETTER_OFFSET),
  );
}

export function countryOfRegion(region: string): CountryCode {
  return isSupportedCountry(region) ? region : FALLBACK_COUNTRY;
}

const COUNTRIES: Country[] = Object.entries(english.countries)
  .flatMap(([code, known]) => {
    if (!isSupportedCountry(code)) {
      return [];
    }
    const [name = code, ...otherNames] = [known].flat();
    return {
      code,
      name,
      searchText: foldForSearch([name, ...otherNames, code, callingCodeOf(code)].join(' ')),
    };
  })
  .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

/** The countries that match, in the order of the alphabet but with the chosen one first. */
export function searchCountries(query: string, chosen: CountryCode): Country[] {
  const wanted = foldForSearch(query.trim());
  const found = COUNTRIES.filter(country => country.searchText.includes(wanted));
  return [
    ...found.filter(({code}) => code === chosen),
    ...found.filter(({code}) => code !== chosen),
  ];
}
