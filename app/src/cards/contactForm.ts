import type {FormikErrors} from 'formik';
import isEmail from 'validator/lib/isEmail';

import {
  type ContactPayload,
  MAX_CONTACT_PHONES,
  MAX_NAME_CHARACTERS,
  contactPayload,
  tidyLine,
  toAsciiDigits,
} from '@earshot/protocol';

import {errorsBySchema} from './formErrors';

/** A client's number may be foreign, a desk's or have an extension, so only its shape is checked. */
const PHONE_NUMBER = /^[+(\s]*(?:\d[\s().\-–‑/]*){3,}(?:(?:ext\.?|[x#,;]+) ?\d+#?)?$/i;

export interface ContactValues {
  name: string;
  company: string;
  phones: string[];
  email: string;
}

export const BLANK_CONTACT: ContactValues = {name: '', company: '', phones: [''], email: ''};

/** A number copied from a phone's contacts carries invisible direction marks. */
function tidyNumber(typed: string): string {
  return tidyLine(toAsciiDigits(typed.normalize('NFKC')).replace(/\p{Cf}/gu, ''));
}

/** An entry that several accounts have synced holds the same number more than once. */
function withoutRepeats(phones: string[]): string[] {
  const numbers = phones.map(tidyNumber).filter(Boolean);
  return [...new Map(numbers.map(number => [number.replace(/\D/g, ''), number])).values()];
}

export function valuesOfContact({name, company, phones, email}: ContactPayload): ContactValues {
  const numbers = withoutRepeats(phones).slice(0, MAX_CONTACT_PHONES);
  return {
    name: name || (company ?? ''),
    company: company ?? '',
    phones: numbers.length > 0 ? numbers : [''],
    email: email ?? '',
  };
}

export function toContact({name, company, phones, email}: ContactValues): ContactPayload {
  return {
    name: tidyLine(name),
    company: tidyLine(company) || null,
    phones: withoutRepeats(phones),
    email: tidyLine(email) || null,
  };
}

function numberProblem(typed: string): string {
  const number = tidyNumber(typed);
  const isNumber = number.length <= MAX_NAME_CHARACTERS && PHONE_NUMBER.test(number);
  return number === '' || isNumber ? '' : 'Enter a phone number, such as +1 202 555 0175';
}

export function contactErrors(values: ContactValues): FormikErrors<ContactValues> {
  const contact = toContact(values);
  const errors = errorsBySchema<ContactValues>(contactPayload, contact);
  if (values.phones.some(numberProblem)) {
    errors.phones = values.phones.map(numberProblem);
  } else if (contact.phones.length === 0 && !contact.email) {
    errors.phones = ['Enter a phone number or an e-mail address'];
  }
  if (contact.email && !isEmail(contact.email)) {
    errors.email = 'Enter an e-mail address, such as name@example.com';
  }
  return errors;
}
