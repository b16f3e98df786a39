import type {Page} from 'playwright-core';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function callFromDirectory(page: Page, fullName: string): Promise<void> {
  await page.getByRole('tab', {name: 'Directory'}).click();
  await page.getByRole('button', {name: fullName}).click();
  await pressButton(page, 'Call');
}
