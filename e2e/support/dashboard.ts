import {AxeBuilder} from '@axe-core/playwright';
import {readFile} from 'node:fs/promises';
import type {Locator, Page} from 'playwright-core';
import {afterEach, expect} from 'vitest';

import {SESSION_COOKIE} from '@earshot/server/src/http/access';
import type {HttpClient} from '@earshot/server/testing/httpClient';

import {browserForThisFile} from './stage';

type Visitor = Pick<HttpClient, 'url' | 'token'>;

/**
 * Gives a function that opens a page of the dashboard, signed in if the visitor has a session.
 * A file's tests take turns in one tab, wiped for each, which is five times quicker than a new one.
 */
export async function dashboardForThisFile(): Promise<
  (visitor: Visitor, path?: string) => Promise<Page>
> {
  const browser = await browserForThisFile();
  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.addInitScript(() => localStorage.clear());
  const uncaught: Error[] = [];
  page.on('pageerror', error => uncaught.push(error));
  afterEach(() => expect(uncaught.splice(0)).toEqual([]));

  return async ({url, token}, path = '') => {
    const context = page.context();
    await page.unrouteAll();
    await page.setViewportSize({width: 1280, height: 800});
    await page.emulateMedia({media: 'screen', colorScheme: 'light', reducedMotion: 'reduce'});
    await context.setOffline(false);
    await context.clearCookies();
    await context.addCookies(token ? [{name: SESSION_COOKIE, value: token, url}] : []);
    await page.goto(`${url}/dashboard/${path}`);
    return page;
  };
}

export async function press(within: Page | Locator, name: string): Promise<void> {
  await within.getByRole('button', {name, exact: true}).click();
}

export async function fillIn(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
}

export function rowOf(page: Page, text: string): Locator {
  return page.getByRole('row').filter({hasText: text});
}

export async function chooseAction(page: Page, name: string, action: string): Promise<void> {
  await press(page, `Actions for ${name}`);
  await page.getByRole('menuitem', {name: action}).click();
}

/** For `expect.poll`: what the matches say just now, as one line. */
export function textOf(locator: Locator): () => Promise<string> {
  return async () => (await locator.allInnerTexts()).join(' ').replace(/\s+/g, ' ');
}

export async function chooseFile(
  page: Page,
  name: string,
  contents: string | Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(contents)});
}

export async function download(page: Page, button: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await file.path(), 'utf8');
}

export async function untilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading', {level: 1}).waitFor();
  await page.getByRole('status', {name: 'Loading'}).waitFor({state: 'detached'});
}

/** What axe finds wrong with the page. Only colours differ in the dark, so only they are rechecked. */
export async function accessFaults(page: Page): Promise<string[]> {
  const light = await new AxeBuilder({page}).setLegacyMode().analyze();
  await page.emulateMedia({colorScheme: 'dark'});
  await page.locator('html[data-mantine-color-scheme="dark"]').waitFor();
  const dark = await new AxeBuilder({page}).setLegacyMode().withRules('color-contrast').analyze();
  return [...light.violations, ...dark.violations].flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}
