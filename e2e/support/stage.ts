import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {afterAll, expect, inject, onTestFinished} from 'vitest';

import {serverForThisFile} from '@earshot/server/testing/serverForThisFile';
import {runningClock} from '@earshot/server/testing/testClock';
import type {TestServer, TestServerOptions} from '@earshot/server/testing/testServer';

import {launchChromium} from './chromium';

// Chromium skips a media query's change event if `matches` is read first, as react-native-web does
// at every render. Reading it from another list lets a screen that keeps redrawing change its theme.
const KEEP_MEDIA_EVENTS = `{
  const query = matchMedia.bind(window);
  window.matchMedia = text =>
    Object.defineProperty(query(text), 'matches', {get: () => query(text).matches});
}`;

/** The real server, serving the built dashboard. */
export function siteForThisFile(options: TestServerOptions = {}): Promise<TestServer> {
  const settings = {dashboardDir: inject('dashboardDir'), ...options.settings};
  return serverForThisFile({clock: runningClock(), ...options, settings});
}

export async function browserForThisFile(flags: string[] = []): Promise<Browser> {
  const browser = await launchChromium(flags);
  afterAll(() => browser.close());
  return browser;
}

/** A page with storage of its own, closed when the test ends. An uncaught error fails the test. */
export async function openPage(browser: Browser, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({locale: 'en-GB', timezoneId: 'Europe/London', ...options});
  await page.addInitScript(KEEP_MEDIA_EVENTS);
  const uncaught: string[] = [];
  page.on('pageerror', error => uncaught.push(error.stack ?? error.message));
  onTestFinished(async () => {
    await page.close();
    expect(uncaught).toEqual([]);
  });
  return page;
}
