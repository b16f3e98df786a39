import type {FileChooser, Page} from 'playwright-core';

import {jpegOf, quay} from '@earshot/dev/src/demo/drawings';

import {tap} from './chats';

export async function quayPhoto(width?: number) {
  return {name: 'Quay.jpg', mimeType: 'image/jpeg', buffer: await jpegOf(quay(200), width)};
}

/** Goes through the attach menu by these choices, and answers the picker with these files. */
export async function attach(
  phone: Page,
  choices: string[],
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = phone.waitForEvent('filechooser');
  for (const name of ['Attach', ...choices]) {
    await tap(phone, name);
  }
  await phone.getByRole('dialog').first().waitFor({state: 'detached'});
  await (await chooser).setFiles(files);
}

export const FROM_LIBRARY = ['Photo/Video', 'Choose from library'];

/** Leaves the button held, two seconds into the recording. */
export async function holdRecord(phone: Page): Promise<void> {
  await phone.getByRole('button', {name: 'Record voice note'}).hover();
  await phone.mouse.down();
  await phone
    .getByRole('timer')
    .getByText(/0:(?!0[01])/)
    .waitFor();
}
