import type {ZodType} from 'zod';

import {readPhoneNumber} from '@earshot/protocol';

/** Checks a form's field by the rule that the server will hold it to. */
export function ruleOf(field: ZodType): (value: unknown) => string | undefined {
  return value => field.safeParse(value).error?.issues[0]?.message;
}

export function phoneRule(phone: string, {country}: {country: string}): string | undefined {
  return readPhoneNumber(phone, country).problem;
}

/** The number in a form that has passed `phoneRule`. */
export function phoneE164Of({phone, country}: {phone: string; country: string}): string {
  return readPhoneNumber(phone, country).phoneE164 ?? phone;
}
