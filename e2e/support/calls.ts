import type {Page} from 'playwright-core';

import {openTab, press} from './controls';

export async function callFromDirectory(page: Page, fullName: string): Promise<void> {
  await openTab(page, 'Directory');
  await page.getByRole('button', {name: fullName}).click();
  await press(page, 'Call');
}
