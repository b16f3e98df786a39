import {lookup} from 'node:dns/promises';
import {Agent, type RequestInit, type Response, buildConnector, fetch} from 'undici';

import {SECOND_MS} from '@earshot/protocol';

import {Refusal} from '../refusal';
import type {Services} from '../services';
import {mayConnect} from './addressRule';
import {addressRefused, misconfigured, unreachable} from './refusals';

export const ANSWER_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_ANSWER_BYTES = 4 * 1024 * 1024;

export interface SourceRequest extends Pick<RequestInit, 'method' | 'body' | 'redirect'> {
  url: URL;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** The socket is handed the very addresses that were checked, so DNS cannot answer twice. */
async function connectorFor(
  {protocol, hostname}: buildConnector.Options,
  listed: string[],
): Promise<buildConnector.connector> {
  const found = await lookup(hostname, {all: true});
  const allowed = found.filter(({address}) => mayConnect(protocol, address, listed));
  if (allowed.length === 0) {
    throw addressRefused();
  }
  return buildConnector({
    autoSelectFamily: true,
    lookup: (_hostname, _options, answer) => answer(null, allowed),
  });
}

function guardedAgent(listed: string[]): Agent {
  return new Agent({
    headersTimeout: ANSWER_TIMEOUT_MS,
    bodyTimeout: ANSWER_TIMEOUT_MS,
    connect(target, done) {
      connectorFor(target, listed)
        .then(connect => connect(target, done))
        .catch(error => done(error, null));
    },
  });
}

function refusalForFailure({log}: Services, {host}: URL, error: Error): Refusal {
  const cause = error.cause instanceof Error ? error.cause : error;
  log.warn(
    {host, reason: 'code' in cause ? cause.code : cause.name},
    'A document source was not reached',
  );
  return cause instanceof Refusal ? cause : unreachable();
}

/**
 * The only way to a source. Every connection passes the address rule, those of redirects too, and
 * `fetch` drops Authorization at a redirect to another origin. The answer is open while `read` runs.
 */
export async function guardedFetch<T>(
  services: Services,
  {url, timeoutMs = ANSWER_TIMEOUT_MS, ...request}: SourceRequest,
  read: (response: Response) => Promise<T>,
): Promise<T> {
  const dispatcher = guardedAgent(services.settings.privateSourceAddresses);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {...request, dispatcher, signal}).catch(error =>
      Promise.reject(refusalForFailure(services, url, error)),
    );
    return await read(response);
  } finally {
    await dispatcher.destroy();
  }
}

async function readText({body}: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_ANSWER_BYTES) {
      throw new Refusal(502, 'source_answer_too_large', 'This folder holds too many files to show');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Reads an answer of bounded size, counted after any decompression. */
export async function parseAnswer<T>(
  response: Response,
  parse: (text: string) => T | Promise<T>,
): Promise<T> {
  const text = await readText(response).catch(error =>
    Promise.reject(error instanceof Refusal ? error : unreachable()),
  );
  try {
    return await parse(text);
  } catch {
    // The parser's own message would quote the answer, which may hold file names or tokens.
    throw misconfigured();
  }
}
