import {getCountries, getCountryCallingCode, isSupportedCountry} from 'libphonenumber-js/max';

const regionNames = new Intl.DisplayNames('en', {type: 'region'});

export function countryName(country: string): string {
  return regionNames.of(country) ?? country;
}

export const COUNTRY_OPTIONS = getCountries()
  .map(code => ({value: code, label: `${countryName(code)} (+${getCountryCallingCode(code)})`}))
  .sort((a, b) => a.label.localeCompare(b.label, 'en'));

export function browserCountry(): string {
  const {region = ''} = new Intl.Locale(navigator.language).maximize();
  return isSupportedCountry(region) ? region : 'US';
}
