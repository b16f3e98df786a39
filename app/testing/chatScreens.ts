import {fireEvent, screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';

import {selectChat, selectChatsPhase} from '../src/redux/chatsSlice';
import {selectDirectoryPhase} from '../src/redux/directorySlice';
import {type Phone, phoneOf} from './phone';
import {workplaceOf} from './realServer';
import {renderApp} from './renderApp';
import {fillIn, press} from './screenActions';

/** The phones of Ana Costa, Ben Okoro and Cleo Park, each caught up. */
export async function threePhones() {
  const workplace = await workplaceOf(3);
  const [ana, ben, cleo] = await Promise.all(
    workplace.people.map(async person => {
      const phone = await phoneOf(workplace, person);
      await phone.until(state => selectChatsPhase(state) === 'ready');
      await phone.until(state => selectDirectoryPhase(state) === 'ready');
      return phone;
    }),
  );
  return {...workplace, ana, ben, cleo};
}

export function idOf(phone: Phone): string {
  return phone.session.employeeId;
}

/** Resolves with the message's id once the server has stored it. */
export async function say(phone: Phone, conversationId: string, body: string): Promise<string> {
  const id = randomUUID();
  await phone.session.messenger.send({id, conversationId, kind: 'text', body});
  await received(phone, conversationId, id);
  return id;
}

export function received(phone: Phone, conversationId: string, messageId: string): Promise<void> {
  return phone.until(state => {
    const last = selectChat(state, conversationId)?.lastMessage;
    return last?.id === messageId && last.localState === 'sent';
  });
}

/** Ben has written these to Ana, who has not read them. */
export async function directChat(...texts: string[]) {
  const phones = await threePhones();
  const chatId = await phones.ben.session.messenger.openDirect(idOf(phones.ana));
  for (const text of texts) {
    await received(phones.ana, chatId, await say(phones.ben, chatId, text));
  }
  return {...phones, chatId};
}

/** "Night shift", which Ana has started with Ben and Cleo. */
export async function groupChat() {
  const phones = await threePhones();
  const others = [phones.ben, phones.cleo];
  const chatId = await phones.ana.session.messenger.createGroup('Night shift', others.map(idOf));
  await Promise.all(others.map(phone => phone.until(state => selectChat(state, chatId))));
  return {...phones, chatId};
}

export async function hold(text: string): Promise<void> {
  fireEvent(await screen.findByText(text), 'longPress');
}

export async function openChat(phone: Phone, title: string): Promise<void> {
  renderApp(phone);
  await press(title);
  await screen.findByRole('button', {name: 'Back'});
}

export async function sendText(text: string): Promise<void> {
  await fillIn('Message', text);
  await press('Send');
  await screen.findByText(text);
}
