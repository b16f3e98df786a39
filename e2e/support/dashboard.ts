import type axe from 'axe-core';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Locator, Page} from 'playwright-core';
import {afterEach, expect, onTestFinished} from 'vitest';

import {SESSION_COOKIE} from '@earshot/server/src/http/access';
import type {HttpClient} from '@earshot/server/testing/httpClient';

import {press} from './controls';
import {browserForThisFile} from './stage';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const AXE_SCRIPT = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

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

/** Returns its path. It lasts until the test ends. */
async function saveFile(name: string, contents: string | Buffer): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'earshot-upload-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  await writeFile(join(folder, name), contents);
  return join(folder, name);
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
  await chooser.setFiles(await saveFile(name, contents));
}

/** Through Chromium's own drag and drop, which a page gets only if it accepts the drag. */
export async function dropFiles(target: Locator, byName: Record<string, string>): Promise<void> {
  const files = await Promise.all(Object.entries(byName).map(file => saveFile(...file)));
  const {x, y} = (await target.boundingBox())!;
  const chromium = await target.page().context().newCDPSession(target.page());
  const data = {items: [], files, dragOperationsMask: 1};
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await chromium.send('Input.dispatchDragEvent', {type, x, y, data});
  }
}

export async function download(page: Page, button: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await file.path(), 'utf8');
}

export async function untilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading', {level: 1}).waitFor();
  await page.getByRole('status', {name: 'Loading'}).waitFor({state: 'detached'});
}

function runAxe(page: Page, options: axe.RunOptions = {}): Promise<axe.Result[]> {
  return page.evaluate(
    async options => (await window.axe.run({...options, resultTypes: ['violations']})).violations,
    options,
  );
}

/** What axe finds wrong with the page. Only colours differ in the dark, so only they are rechecked. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(await readFile(AXE_SCRIPT, 'utf8'));
  const light = await runAxe(page);
  await page.emulateMedia({colorScheme: 'dark'});
  await page.locator('html[data-mantine-color-scheme="dark"]').waitFor();
  const dark = await runAxe(page, {runOnly: ['color-contrast']});
  return [...light, ...dark].flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}
