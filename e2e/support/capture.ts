import type {Page} from 'playwright-core';

import {projectPath} from '@earshot/dev/src/projectPath';

interface Look {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

const PHONE_LOOKS: Look[] = [
  {colorScheme: 'light', width: 430, height: 860},
  {colorScheme: 'dark', width: 430, height: 860},
  {colorScheme: 'dark', width: 320, height: 568},
  {colorScheme: 'light', width: 320, height: 568},
];

export const DASHBOARD_LOOKS: Look[] = [
  {colorScheme: 'light', width: 1280, height: 800},
  {colorScheme: 'dark', width: 1280, height: 800},
  {colorScheme: 'light', width: 320, height: 800},
];

/** Time for a sheet or a list to find its place again. */
const SETTLE_MS = 400;

/** Saves what the page shows as screenshots/<name>.<theme>-<width>.png, in each look. */
export async function capture(
  page: Page,
  name: string,
  looks: Look[] = PHONE_LOOKS,
): Promise<void> {
  const size = page.viewportSize()!;
  for (const {colorScheme, width, height} of looks) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height});
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: projectPath('screenshots', `${name}.${colorScheme}-${width}.png`),
    });
  }
  await page.emulateMedia({colorScheme: 'light'});
  await page.setViewportSize(size);
}
