import {unescape} from 'node:querystring';
import {z} from 'zod';

import {SECOND_MS} from '@earshot/protocol';

import type {Push, PushRelay} from './pushRelay';

const POST_TIMEOUT_MS = 5 * SECOND_MS;
/** Bounds the sockets and memory that a stalled relay can tie up. */
export const MAX_OPEN_POSTS = 200;

const relayAnswer = z.object({deadTokens: z.array(z.string()).default([])});
type RelayAnswer = z.infer<typeof relayAnswer>;

/** `fetch` refuses an address with a password in it, so that goes in a header. */
function endpointOf(relayUrl: string): {url: string; headers: Headers} {
  const {origin, pathname, search, username, password} = new URL(relayUrl);
  const headers = new Headers({'Content-Type': 'application/json'});
  if (username || password) {
    const login = Buffer.from(unescape(`${username}:${password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
  }
  return {url: origin + pathname + search, headers};
}

/** The relay's own words may repeat a token, so no error quotes them. */
async function readAnswer(response: Response): Promise<RelayAnswer> {
  const answer = relayAnswer.safeParse(await response.json().catch(() => null));
  if (!response.ok || !answer.success) {
    throw new Error(`The push relay answered ${response.status}, and not 200 with {"deadTokens"}`);
  }
  return answer.data;
}

/** The format is in docs/notifications.md. */
export function createHttpPushRelay(relayUrl: string): PushRelay {
  const {url, headers} = endpointOf(relayUrl);
  let openPosts = 0;

  function send(pushes: Push[]): Promise<Response> {
    const body = JSON.stringify({pushes});
    const signal = AbortSignal.timeout(POST_TIMEOUT_MS);
    return fetch(url, {method: 'POST', headers, body, redirect: 'error', signal});
  }

  return {
    async post(pushes) {
      if (openPosts >= MAX_OPEN_POSTS) {
        throw new Error('The push relay is not keeping up');
      }
      openPosts += 1;
      try {
        return await readAnswer(await send(pushes));
      } finally {
        openPosts -= 1;
      }
    },
  };
}
