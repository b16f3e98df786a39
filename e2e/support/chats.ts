import type {Locator, Page} from 'playwright-core';

import {addEmployee, companyOf, signIn} from '@earshot/server/testing/company';
import type {TestServer} from '@earshot/server/testing/testServer';

const HOLD_MS = 900;

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz';
export const LONG_TITLE = 'Dangerous goods and reefer monitoring, north terminal nights';
const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';

export async function tap(phone: Page, name: string | RegExp): Promise<void> {
  await phone.getByRole('button', {name}).first().click();
}

export async function openChat(phone: Page, title: string): Promise<void> {
  await tap(phone, title);
  await phone.getByRole('heading', {name: title}).waitFor();
}

/** The Chats tab under a conversation holds the same words as a preview. */
export function bubble(phone: Page, text: string): Locator {
  return phone.getByText(text, {exact: true}).and(phone.locator(':not([aria-hidden=true] *)'));
}

export async function hold(phone: Page, text: string): Promise<void> {
  await bubble(phone, text).click({delay: HOLD_MS});
  await phone.getByRole('dialog').waitFor();
}

export async function closeSheet(phone: Page): Promise<void> {
  await phone.getByRole('button', {name: 'Close', exact: true}).click({position: {x: 8, y: 8}});
  await phone.getByRole('dialog').waitFor({state: 'detached'});
}

export async function sendText(phone: Page, text: string): Promise<void> {
  await phone.getByRole('textbox', {name: 'Message'}).fill(text);
  await tap(phone, /^Send$/);
  await bubble(phone, text).waitFor();
}

/** Ana, in a group whose title and people's names are hard to fit. */
export async function awkwardGroupOf(server: TestServer) {
  const {company, admin, people} = await companyOf(server, 1);
  const ana = people[0]!;
  const hire = async (details: Parameters<typeof addEmployee>[2]) =>
    signIn(server, await addEmployee(server, company, details));
  const longNamed = await hire({
    fullName: LONG_NAME,
    jobTitle: 'Deputy superintendent of vessel operations',
    team: 'North terminal',
    role: 'admin',
  });
  const rightToLeft = await hire({fullName: RIGHT_TO_LEFT_NAME, jobTitle: 'مشغلة رافعة'});
  const {body} = await ana.post('/conversations', {
    title: LONG_TITLE,
    memberIds: [longNamed.id, rightToLeft.id],
  });
  return {admin, ana, longNamed, rightToLeft, chatId: body.conversation.id as string};
}
