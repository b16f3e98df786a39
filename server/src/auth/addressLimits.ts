import type {Request, RequestHandler, Response} from 'express';
import ipaddr from 'ipaddr.js';

import {DAY_MS, HOUR_MS} from '@earshot/protocol';

import {Refusal, slowDown} from '../refusal';
import type {Services} from '../services';
import {type Tally, addToTally, readTally} from '../sms/tallies';

/** One subscriber holds a whole /64 of IPv6 addresses, so those count as one. */
function addressOf({ip = ''}: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

/** Stops an address that keeps guessing. Successes are free, as a whole site shares one address. */
export function limitingRefusals(
  services: Services,
  handle: (req: Request, res: Response) => Promise<void>,
): RequestHandler {
  const limit = services.settings.smsPolicy.refusalsPerAddressPerHour;
  return async (req, res) => {
    const refusals: Tally = {key: `refusals:${addressOf(req)}`, periodMs: HOUR_MS};
    if ((await readTally(services, refusals)) >= limit) {
      throw slowDown(
        'Too many failed attempts from this network. Use another, or try again in an hour.',
      );
    }
    try {
      await handle(req, res);
    } catch (error) {
      if (error instanceof Refusal && error.status < 500) {
        await addToTally(services, refusals, 1);
      }
      throw error;
    }
  };
}

export async function countSignUp(services: Services, req: Request): Promise<void> {
  const signUps: Tally = {key: `sign-ups:${addressOf(req)}`, periodMs: DAY_MS};
  const limit = services.settings.smsPolicy.signUpsPerAddressPerDay;
  if ((await addToTally(services, signUps, 1)) > limit) {
    throw slowDown('Too many sign-ups from this network. Try again tomorrow.');
  }
}
