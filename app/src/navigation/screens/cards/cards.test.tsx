import {act, screen, waitFor} from '@testing-library/react-native';

import type {ContactPayload, MeetingPayload} from '@earshot/protocol';

import {directChat, openChat} from '../../../../testing/chatScreens';
import {PLAN} from '../../../../testing/media';
import type {Phone} from '../../../../testing/phone';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, press} from '../../../../testing/screenActions';
import type {SharedContent} from '../../../device/cards/types';
import {selectChats} from '../../../redux/chatsSlice';

const ADDRESS = 'https://example.org/tides';
const BRIEFING = {
  title: 'Safety briefing',
  startsAt: '2030-03-14T07:30:00.000Z',
  endsAt: '2030-03-14T08:00:00.000Z',
};
const INGRID = {
  name: 'Ingrid Vos',
  company: 'Northline',
  phones: ['+1 202 555 0175'],
  email: 'ingrid@example.com',
};

/** Ana is looking at a card that Ben has sent. */
async function looksAt(
  card: {kind: 'meeting'; payload: MeetingPayload} | {kind: 'contact'; payload: ContactPayload},
) {
  const {ana, ben, chatId} = await directChat('Hello');
  await ben.session.messenger.send({conversationId: chatId, ...card});
  await openChat(ana, 'Ben Okoro');
  return ana.services;
}

/** Ana has the attach menu open in her chat with Ben. */
async function attaching() {
  const chat = await directChat('Hello');
  await openChat(chat.ana, 'Ben Okoro');
  await press('Attach');
  return chat;
}

function expectLastMessage(phone: Phone, message: object) {
  return waitFor(() => expect(selectChats(phone.state)[0]?.lastMessage).toMatchObject(message));
}

async function setTime(field: RegExp, time: string) {
  await press(field);
  await fillIn('Time picker', time);
}

describe('sharing from another app', () => {
  async function startedBy(content: Partial<SharedContent>) {
    const chat = await directChat('Hello');
    chat.ana.services.cards.incomingShare.waiting = content;
    renderApp(chat.ana);
    await screen.findByRole('heading', {name: 'Share to a chat'});
    return chat;
  }

  it('acceptance check 9: a link shared from a browser appears in the chosen chat', async () => {
    const {ben} = await startedBy({text: ADDRESS});

    await press('Ben Okoro', 'radio');
    await press('Send');

    expect(await screen.findByRole('link', {name: ADDRESS})).toBeOnTheScreen();
    await expectLastMessage(ben, {kind: 'link', payload: {url: ADDRESS}});
  });

  it('opens over a running app', async () => {
    const {ana} = await directChat('Hello');
    await openChat(ana, 'Ben Okoro');
    act(() => ana.services.foreground.set(false));

    ana.services.cards.incomingShare.waiting = {text: 'High water is at noon'};
    act(() => ana.services.foreground.set(true));

    expect(await screen.findByText('High water is at noon')).toBeOnTheScreen();
  });

  it('reaches a colleague with no chat yet, with the comment', async () => {
    const {cleo} = await startedBy({text: ADDRESS});

    await press('Cleo Park', 'radio');
    await fillIn('Comment for Cleo Park', 'For tonight');
    await press('Send');

    await expectLastMessage(cleo, {kind: 'link', body: 'For tonight'});
    expect(await screen.findByRole('heading', {name: 'Cleo Park'})).toBeOnTheScreen();
  });

  it('sends a file', async () => {
    const {ana, ben} = await directChat('Hello');
    ana.services.media.choose(PLAN);
    ana.services.cards.incomingShare.waiting = {
      files: await ana.runtime.services.media.pickers.files('*/*'),
    };
    renderApp(ana);

    await press('Ben Okoro', 'radio');
    await press('Send');

    await expectLastMessage(ben, {kind: 'document', payload: {fileName: PLAN.fileName}});
  });

  it('waits through signing in', async () => {
    const {ana, people, company} = await startedBy({text: ADDRESS});
    const {token, employee} = await people[0]!.onAnotherPhone();
    await act(() => ana.runtime.account.signOut());

    await act(() => ana.runtime.account.signIn(token!, {employee, company}));

    expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
  });

  it('is forgotten on going back', async () => {
    const {ana} = await startedBy({text: ADDRESS});

    await press('Back');

    await waitFor(() => expect(ana.services.cards.incomingShare.waiting).toBeNull());
  });
});

describe('a meeting', () => {
  it('acceptance check 10: Add to calendar makes an event with the same title and times', async () => {
    const {cards, permissions} = await looksAt({kind: 'meeting', payload: BRIEFING});
    permissions.unasked.add('calendar');

    await press('Add to calendar');

    await screen.findByText('In your calendar');
    expect(permissions.requested).toEqual(['calendar']);
    expect(cards.events).toEqual([
      {title: BRIEFING.title, start: new Date(BRIEFING.startsAt), end: new Date(BRIEFING.endsAt)},
    ]);
  });

  it('explains a refused calendar, and adds nothing', async () => {
    const {cards, permissions} = await looksAt({kind: 'meeting', payload: BRIEFING});
    permissions.refused.add('calendar');

    await press('Add to calendar');

    expect(await screen.findByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
    expect(cards.events).toEqual([]);
  });

  it('is sent from its composer, which returns to the chat', async () => {
    const {ben} = await attaching();
    await press('Meeting');

    await fillIn('Title', BRIEFING.title);
    await setTime(/^Start date/, BRIEFING.startsAt);
    await press('Send meeting');

    await expectLastMessage(ben, {kind: 'meeting', payload: BRIEFING});
    expect(await screen.findByRole('button', {name: 'Add to calendar'})).toBeOnTheScreen();
  });

  it('is refused inline if it ends before it starts', async () => {
    await attaching();
    await press('Meeting');

    await setTime(/^End time/, '2020-01-01T00:00Z');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  it('is not thrown away without a question', async () => {
    await attaching();
    await press('Meeting');
    await fillIn('Title', BRIEFING.title);

    await press('Back');

    expect(await screen.findByText('Discard this meeting?')).toBeOnTheScreen();
  });
});

describe('a contact', () => {
  it("is picked from the phone's contacts and sent", async () => {
    const {ana, ben} = await attaching();
    ana.services.cards.contacts.saved.push(INGRID);
    await press('Contact');

    await press('Pick from contacts');
    await screen.findByDisplayValue(INGRID.name);
    await press('Send contact');

    await expectLastMessage(ben, {kind: 'contact', payload: INGRID});
  });

  it('is typed with several numbers and sent', async () => {
    const {ben} = await attaching();
    await press('Contact');

    await fillIn('Name', 'Pilot station');
    await fillIn('Phone', '020 7946 0001');
    await press('Add another number');
    await fillIn('Phone 2', '020 7946 0002');
    await press('Send contact');

    await expectLastMessage(ben, {
      payload: {name: 'Pilot station', phones: ['020 7946 0001', '020 7946 0002']},
    });
  });

  it("is saved to the phone's contacts", async () => {
    const {cards} = await looksAt({kind: 'contact', payload: INGRID});

    await press('Save to contacts');

    await screen.findByText('In your contacts');
    expect(cards.contacts.saved).toEqual([INGRID]);
  });
});

describe('a location', () => {
  it('is sent once it has been found', async () => {
    const {ana, ben} = await attaching();
    await press('Location');
    await screen.findByText('Accurate to 8 m');

    await press('Send this location');

    await expectLastMessage(ben, {kind: 'location', payload: ana.services.places.position});
  });

  it('says so when location is switched off', async () => {
    const {ana} = await attaching();
    ana.services.places.switchedOn = false;

    await press('Location');

    expect(await screen.findByText(/Location is switched off/)).toBeOnTheScreen();
  });
});
