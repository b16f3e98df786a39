import type {Page} from 'playwright-core';

import {openTab} from './controls';

export async function openChannel(page: Page, name: string): Promise<void> {
  await openTab(page, 'Walkie-talkie');
  await page.getByRole('button', {name}).click();
  await page.getByRole('button', {name: /of \d+ listening/}).waitFor();
}

/** Puts a finger on the button and keeps it there, until `page.mouse.up()`. */
export async function holdButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).hover();
  await page.mouse.down();
}
