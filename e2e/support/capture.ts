import type {Page} from 'playwright-core';

import {projectPath} from '@earshot/dev/src/projectPath';

interface Look {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** What the status bar and the home bar or the navigation buttons cover. */
  insets?: {top: number; bottom: number};
  textPercent?: number;
}

const LARGE_PHONE = {width: 430, height: 932, insets: {top: 59, bottom: 34}};
const USUAL_PHONE = {width: 360, height: 800, insets: {top: 32, bottom: 48}};
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};

const PHONE_LOOKS: Look[] = [
  {colorScheme: 'light', ...LARGE_PHONE},
  {colorScheme: 'dark', ...LARGE_PHONE},
  {colorScheme: 'dark', ...SMALL_PHONE},
  {colorScheme: 'light', ...SMALL_PHONE},
  {colorScheme: 'light', ...USUAL_PHONE, textPercent: 200},
];

export const DASHBOARD_LOOKS: Look[] = [
  {colorScheme: 'light', width: 1280, height: 800},
  {colorScheme: 'dark', width: 1280, height: 800},
  {colorScheme: 'light', width: 320, height: 800},
];

/** Time for a sheet or a list to find its place again. */
const SETTLE_MS = 400;

/** Shades the system's bars, so that anything under them stands out. */
const SYSTEM_BARS = `html::after {
  content: '';
  position: fixed;
  inset: 0;
  border: solid #80808030;
  border-width: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
  pointer-events: none;
}`;

function nameOf({colorScheme, width, textPercent}: Look): string {
  return textPercent ? `text-${textPercent}` : `${colorScheme}-${width}`;
}

/** `LOOKS=dark-320,text-200 npm run screens` takes only those. */
function isWanted(look: Look): boolean {
  return process.env.LOOKS?.split(',').includes(nameOf(look)) ?? true;
}

/** Saves what the page shows as screenshots/<name>.<look>.png, in each look. */
export async function capture(
  page: Page,
  name: string,
  looks: Look[] = PHONE_LOOKS,
): Promise<void> {
  const before: Look = {colorScheme: 'light', ...page.viewportSize()!};
  const devTools = await page.context().newCDPSession(page);

  async function show({colorScheme, width, height, insets, textPercent}: Look): Promise<void> {
    await page.emulateMedia({colorScheme});
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: insets ?? {}});
    await page.evaluate(`document.documentElement.style.fontSize = '${textPercent ?? 100}%'`);
    // An open sheet can lose its place when all this changes at once. A second resize restores it.
    await page.setViewportSize({width, height: height + 1});
    await page.waitForTimeout(SETTLE_MS);
    await page.setViewportSize({width, height});
  }

  for (const look of looks.filter(isWanted)) {
    await show(look);
    await page.waitForTimeout(SETTLE_MS);
    const path = projectPath('screenshots', `${name}.${nameOf(look)}.png`);
    await page.screenshot({path, style: SYSTEM_BARS});
  }
  await show(before);
  await devTools.detach();
}
