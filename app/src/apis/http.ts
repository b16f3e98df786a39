import axios, {type AxiosInstance, HttpStatusCode, isAxiosError} from 'axios';

import {SECOND_MS, SESSION_END_REASONS, type SessionEndReason} from '@earshot/protocol';

import {failureOf} from './failure';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type Http = AxiosInstance;

export function createHttp(serverUrl: string, token?: string): Http {
  return axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
}

/** Only our server's own word ends a session. A bare 401 from a proxy does not. */
export function endReasonOf(error: unknown): SessionEndReason | undefined {
  if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.Unauthorized) {
    return undefined;
  }
  return SESSION_END_REASONS.find(reason => reason === failureOf(error).code);
}

interface SessionAccess {
  token: string;
  /** Aborts every request once the session has closed. */
  signal: AbortSignal;
  onEnded(reason: SessionEndReason): void;
}

export function createSessionHttp(
  serverUrl: string,
  {token, signal, onEnded}: SessionAccess,
): Http {
  const http = createHttp(serverUrl, token).create({signal});
  http.interceptors.response.use(undefined, (error: unknown) => {
    const reason = endReasonOf(error);
    if (reason) {
      onEnded(reason);
    }
    throw error;
  });
  return http;
}
