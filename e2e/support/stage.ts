import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {afterAll, expect, inject, onTestFinished} from 'vitest';

import {serverForThisFile} from '@earshot/server/testing/serverForThisFile';
import {runningClock} from '@earshot/server/testing/testClock';
import type {TestServer, TestServerOptions} from '@earshot/server/testing/testServer';

import {launchChromium} from './chromium';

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
  const uncaught: string[] = [];
  page.on('pageerror', error => uncaught.push(error.stack ?? error.message));
  onTestFinished(async () => {
    await page.close();
    expect(uncaught).toEqual([]);
  });
  return page;
}
