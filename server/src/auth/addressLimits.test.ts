import {beforeEach, expect, it} from 'vitest';

import {DAY_MS, HOUR_MS} from '@earshot/protocol';

import {companyWithAna, withSmsPolicy} from '../../testing/accounts';
import {unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';

const {settings} = withSmsPolicy({refusalsPerAddressPerHour: 2, signUpsPerAddressPerDay: 1});
const server = await serverForThisFile({settings: {...settings, trustedProxies: ['loopback']}});
const secondNode = await server.addNode();

beforeEach(() => server.clock.advance(DAY_MS));

/** The address is only named in a proxy's header. The request itself goes to our own server. */
async function postFrom(address: string, url: string, body: object): Promise<number> {
  const headers = {'Content-Type': 'application/json', 'X-Forwarded-For': address};
  return (await fetch(url, {method: 'POST', headers, body: JSON.stringify(body)})).status;
}

function guessCompanyFrom(address: string, node: {url: string} = server): Promise<number> {
  const guess = {companyCode: 'NOSUCH99', phoneE164: unusedPhoneNumber()};
  return postFrom(address, `${node.url}/auth/code`, guess);
}

async function useUpRefusals(address: string): Promise<void> {
  await guessCompanyFrom(address);
  await guessCompanyFrom(address);
}

it('stops an address that keeps being refused, on every node', async () => {
  await useUpRefusals('192.0.2.1');

  expect(await guessCompanyFrom('192.0.2.1', secondNode)).toBe(429);
});

it('leaves other addresses alone', async () => {
  await useUpRefusals('192.0.2.1');

  expect(await guessCompanyFrom('192.0.2.2')).toBe(404);
});

it('lets the address try again after an hour', async () => {
  await useUpRefusals('192.0.2.1');

  server.clock.advance(HOUR_MS);

  expect(await guessCompanyFrom('192.0.2.1')).toBe(404);
});

it('counts one IPv6 network as one address', async () => {
  await useUpRefusals('2001:db8::1');

  expect(await guessCompanyFrom('2001:db8::ffff:2')).toBe(429);
});

it('lets a whole site sign in from one address', async () => {
  const {anaAgain} = await companyWithAna(server);
  await anaAgain.signIn();
  await anaAgain.signIn();

  expect((await anaAgain.signIn()).status).toBe(200);
});

it('limits the sign-ups of one address', async () => {
  const signUp = () =>
    postFrom('192.0.2.1', `${server.url}/companies/code`, {phoneE164: unusedPhoneNumber()});

  expect([await signUp(), await signUp()]).toEqual([204, 429]);
});
