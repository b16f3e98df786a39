import type {Browser, Page} from 'playwright-core';
import {inject} from 'vitest';

import type {Person} from '@earshot/server/testing/company';

import {openPage} from './stage';

export const PHONE_SIZE = {width: 390, height: 780};

export interface PhoneOptions {
  /** The permissions that its owner says no to. */
  refuse?: string[];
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
  const page = await openPhone(browser, person.url, {
    ...options,
    async prepare(blank) {
      await blank.addInitScript(
        json => sessionStorage.setItem('credentials', json),
        JSON.stringify(credentials),
      );
      await options.prepare?.(blank);
    },
  });
  await page.getByRole('heading', {name: 'Chats'}).waitFor();
  return page;
}
