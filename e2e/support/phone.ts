import type {Browser, Page} from 'playwright-core';
import {inject} from 'vitest';

import type {SignInCodeRequest} from '@earshot/protocol';
import type {Person} from '@earshot/server/testing/company';
import type {TestServer} from '@earshot/server/testing/testServer';

import {openPage} from './stage';

export const PHONE_SIZE = {width: 390, height: 780};

export interface PhoneOptions {
  /** The permissions that its owner says no to. */
  refuse?: string[];
  /** Another way to the server, such as a slow link. */
  serverUrl?: string;
  /** Runs before the app has loaded, to add an init script. */
  prepare?(page: Page): Promise<unknown>;
}

/** The phone app in the preview, with nobody signed in. */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  options: PhoneOptions = {},
): Promise<Page> {
  const page = await openPage(browser, {viewport: PHONE_SIZE});
  const query = new URLSearchParams({server: serverUrl});
  options.refuse?.forEach(kind => query.append('refuse', kind));
  await options.prepare?.(page);
  await page.goto(`${inject('previewUrl')}/?${query}`);
  return page;
}

/** A phone on which this person signed in earlier. */
export async function openPhoneOf(
  browser: Browser,
  person: Person,
  options: PhoneOptions = {},
): Promise<Page> {
  const credentials = {
    token: person.token,
    databaseKey: 'unused',
    me: (await person.get('/me')).body,
  };
  const stored = {credentials: JSON.stringify(credentials), signedIn: true, firstRunFinished: true};
  const page = await openPhone(browser, options.serverUrl ?? person.url, {
    ...options,
    async prepare(blank) {
      await blank.addInitScript(items => Object.assign(sessionStorage, items), stored);
      await options.prepare?.(blank);
    },
  });
  await page.getByRole('heading', {name: 'Chats'}).waitFor();
  return page;
}

/** Fills in Sign-in and presses Send code. */
export async function askForCode(phone: Page, login: SignInCodeRequest): Promise<void> {
  await phone.getByRole('textbox', {name: 'Company ID'}).fill(login.companyCode);
  await phone.getByRole('textbox', {name: 'Mobile number'}).fill(login.phoneE164);
  await phone.getByRole('button', {name: 'Send code'}).click();
}

/** Types the code from the SMS, once the Code screen is there. */
export async function enterCode(phone: Page, server: TestServer, phoneE164: string): Promise<void> {
  const field = phone.getByRole('textbox', {name: 'Code'});
  await field.waitFor();
  await field.fill(server.sms.lastCodeTo(phoneE164));
}

/** A new phone, taken from Sign-in to Chats through its screens, with every permission allowed. */
export async function signInOnPhone(
  browser: Browser,
  server: TestServer,
  login: SignInCodeRequest,
  options: Pick<PhoneOptions, 'prepare'> = {},
): Promise<Page> {
  const phone = await openPhone(browser, server.url, options);
  await askForCode(phone, login);
  await enterCode(phone, server, login.phoneE164);
  for (const permission of ['notifications', 'microphone', 'location', 'all the time']) {
    await phone.getByRole('button', {name: `Allow ${permission}`}).click();
  }
  await phone.getByRole('heading', {name: 'Chats'}).waitFor();
  return phone;
}
