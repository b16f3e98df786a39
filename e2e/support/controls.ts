import type {Locator, Page} from 'playwright-core';

/** Clicks the one button that has exactly this name. */
export async function press(within: Page | Locator, name: string): Promise<void> {
  await within.getByRole('button', {name, exact: true}).click();
}

export async function openTab(phone: Page, name: string): Promise<void> {
  await phone.getByRole('tab', {name}).click();
}
