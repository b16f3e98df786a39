import axios, {type AxiosInstance} from 'axios';

import {SECOND_MS, SESSION_END_REASONS, type SessionEndReason} from '@earshot/protocol';

import {failureOf} from './failure';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type Http = AxiosInstance;

export function createHttp(serverUrl: string): Http {
  return axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false});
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
  const http = createHttp(serverUrl).create({headers: {Authorization: `Bearer ${token}`}, signal});
  http.interceptors.response.use(undefined, (error: unknown) => {
    const reason = SESSION_END_REASONS.find(each => each === failureOf(error).code);
    if (reason) {
      onEnded(reason);
    }
    throw error;
  });
  return http;
}
