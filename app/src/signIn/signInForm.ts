import type {FormikErrors} from 'formik';

import {
  type Me,
  type SignInCodeRequest,
  companyCodeField,
  readPhoneNumber,
  signInCodeRequest,
} from '@earshot/protocol';

import {countryOfRegion} from './countries';
import {type TypedNumber, formatTypedNumber} from './typedNumber';

export interface SignInValues extends TypedNumber {
  companyCode: string;
}

/** Empty but for the country, unless the phone knows who is coming back. */
export function initialSignInValues(region: string, returning?: Me): SignInValues {
  return {
    companyCode: returning?.company.code ?? '',
    ...formatTypedNumber(returning?.employee.phoneE164 ?? '', countryOfRegion(region)),
  };
}

export function validateSignIn(values: SignInValues): FormikErrors<SignInValues> {
  const companyCode = companyCodeField.safeParse(values.companyCode).error?.issues[0]?.message;
  const number = readPhoneNumber(values.number, values.country).problem;
  return {...(companyCode && {companyCode}), ...(number && {number})};
}

export function toCodeRequest({companyCode, number, country}: SignInValues): SignInCodeRequest {
  return signInCodeRequest.parse({
    companyCode,
    phoneE164: readPhoneNumber(number, country).phoneE164,
  });
}
