import {isAxiosError} from 'axios';

import type {ErrorResponse, RefusalBody} from '@earshot/protocol';

export const NO_CONNECTION: RefusalBody = {code: 'no_connection', message: 'No connection'};
const FAULT: RefusalBody = {code: 'fault', message: 'Something went wrong. Try again.'};

/** A refusal that came over the socket, or from a rule on the phone. */
export class Refused extends Error {
  constructor(readonly refusal: RefusalBody) {
    super(refusal.code);
  }
}

/** Why something failed, in words fit to show. */
export function failureOf(error: unknown): RefusalBody {
  if (error instanceof Refused) {
    return error.refusal;
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return FAULT;
  }
  if (!error.response) {
    return NO_CONNECTION;
  }
  // A proxy or a captive portal answers in its own shape.
  const refusal = error.response.data?.error;
  return refusal?.message ? refusal : FAULT;
}
