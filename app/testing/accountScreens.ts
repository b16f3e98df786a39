import type * as Companies from '@earshot/server/testing/company';

import {type Phone, phoneOf} from './phone';
import {importOutsideJest, workplaceOf} from './realServer';
import {renderApp} from './renderApp';
import {heading} from './screenActions';

export async function unusedPhoneNumber(): Promise<string> {
  const companies = await importOutsideJest<typeof Companies>('@earshot/server/testing/company.ts');
  return companies.unusedPhoneNumber();
}

/** Ana's phone, showing Chats. */
export async function signedIn() {
  const workplace = await workplaceOf(2);
  const [ana, ben] = workplace.people;
  const phone = await phoneOf(workplace, ana);
  renderApp(phone);
  await heading('Chats');
  return {workplace, ana, ben, phone};
}

export async function writeTo({session}: Phone, employeeId: string, body: string): Promise<void> {
  const conversationId = await session.messenger.openDirect(employeeId);
  await session.messenger.send({conversationId, kind: 'text', body});
}
