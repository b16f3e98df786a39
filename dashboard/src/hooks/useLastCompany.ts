import {type UseStorageReturnValue, useLocalStorage} from '@mantine/hooks';

import type {Company} from '@earshot/protocol';

import {browserCountry} from '../text/countries';

/** Fills in the next sign-in: a founder gets no invitation to look their company ID up in. */
export function useLastCompany(): UseStorageReturnValue<Pick<Company, 'code' | 'country'>> {
  return useLocalStorage({
    key: 'earshot-last-company',
    defaultValue: {code: '', country: browserCountry()},
    getInitialValueInEffect: false,
  });
}
