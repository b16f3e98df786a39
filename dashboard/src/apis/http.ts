import axios, {isAxiosError} from 'axios';

import {type ErrorResponse, MINUTE_MS, type RefusalBody} from '@earshot/protocol';

/** The API is at the root of the dashboard's own origin, and the session is its cookie. */
export const http = axios.create({timeout: 2 * MINUTE_MS});

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function refusalOf(error: unknown): RefusalBody | undefined {
  return isAxiosError<Partial<ErrorResponse> | null>(error)
    ? error.response?.data?.error
    : undefined;
}

/** What to tell the administrator about a failed request. */
export function messageOf(error: unknown): string {
  if (statusOf(error) === undefined) {
    return 'No connection. Check your network and try again.';
  }
  return refusalOf(error)?.message ?? 'The server could not answer. Try again in a moment.';
}
