import {screen, waitFor} from '@testing-library/react-native';

import {pressNotice} from '../../../../testing/alerts';
import {
  directChat,
  groupChat,
  idOf,
  openChat,
  received,
  say,
  threePhones,
} from '../../../../testing/chatScreens';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, press} from '../../../../testing/screenActions';
import {selectChat, selectChats} from '../../../redux/chatsSlice';

const EMPTY = 'No conversations yet — start one from the directory.';

async function openGroupInfo() {
  const group = await groupChat();
  await openChat(group.ana, 'Night shift');
  await press('Night shift');
  return group;
}

describe('the list', () => {
  it('starts empty', async () => {
    renderApp((await threePhones()).ana);

    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  });

  it('puts the chat with the latest message first', async () => {
    const {ana, ben, cleo, chatId, server} = await directChat('Morning');
    server.clock.advance(1000);
    await ana.session.messenger.createGroup('Night shift', [idOf(ben), idOf(cleo)]);
    server.clock.advance(1000);
    await received(ana, chatId, await say(ben, chatId, 'Any news?'));

    renderApp(ana);

    const titles = await screen.findAllByText(/Ben Okoro|Night shift/);
    expect(titles.map(title => title.props.children)).toEqual(['Ben Okoro', 'Night shift']);
  });

  it('counts unread messages on the row and on the tab', async () => {
    renderApp((await directChat('One', 'Two')).ana);

    expect(await screen.findByRole('button', {name: '2 unread'})).toHaveTextContent(/Ben Okoro/);
    expect(screen.getByRole('tab', {name: 'Chats'})).toHaveAccessibilityValue({text: '2 unread'});
  });

  it('opens a message that a search without accents found', async () => {
    renderApp((await directChat('Ask Darío Peña', 'Morning')).ana);
    await fillIn('Search chats and messages', 'pena');

    await press('Ask Darío Peña');

    await screen.findByRole('heading', {name: 'Ben Okoro'});
    expect(await screen.findByText('Ask Darío Peña')).toBeOnTheScreen();
  });
});

describe('a new chat', () => {
  it('is direct when one person is picked, offline too', async () => {
    const {ana} = await threePhones();
    ana.services.network.set({isConnected: false});
    renderApp(ana);
    await press('New chat');
    await press('Cleo Park', 'checkbox');

    await press('Start chat');

    expect(await screen.findByRole('heading', {name: 'Cleo Park'})).toBeOnTheScreen();
  });

  async function pickBenAndCleo() {
    const phones = await threePhones();
    renderApp(phones.ana);
    await press('New chat');
    await press('Ben Okoro', 'checkbox');
    await press('Cleo Park', 'checkbox');
    await press('New group with 2 people');
    return phones;
  }

  it('is a group with a title when several are picked', async () => {
    const {cleo} = await pickBenAndCleo();
    await fillIn('Group title', ' Quay  4 ');

    await press('Create group');

    expect(await screen.findByRole('heading', {name: 'Quay 4'})).toBeOnTheScreen();
    await waitFor(() => expect(selectChats(cleo.state)).toMatchObject([{title: 'Quay 4'}]));
  });

  it('asks for the title of a group that has none', async () => {
    await pickBenAndCleo();

    await press('Create group');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a title/);
  });
});

describe('a direct chat', () => {
  it('is muted from the colleague’s profile', async () => {
    await openChat((await directChat('Morning')).ana, 'Ben Okoro');
    await press('Ben Okoro');

    await press('Mute', 'switch');

    await press('Back');
    await press('Back');
    expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
  });

  it('can be muted before anyone has written in it', async () => {
    const {ben, chatId} = await directChat();

    await ben.session.messenger.setMuted(chatId, true);

    expect(selectChat(ben.state, chatId)?.muted).toBe(true);
  });
});

describe('a push for a chat that the phone does not have yet', () => {
  async function tappedOffline() {
    const {ana, ben, chatId} = await directChat();
    ana.services.network.set({isConnected: false});
    await say(ben, chatId, 'Gate 3 is shut');
    renderApp(ana);
    await pressNotice(ana, {kind: 'chat', id: chatId});
    return ana;
  }

  it('says that it needs a connection', async () => {
    await tappedOffline();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('opens it once the phone is online', async () => {
    const ana = await tappedOffline();

    ana.services.network.set({isConnected: true});

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('group info', () => {
  it('mutes the chat', async () => {
    await openGroupInfo();

    await press('Mute', 'switch');

    await press('Back');
    await press('Back');
    expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
  });

  it('renames the group', async () => {
    await openGroupInfo();
    await press('Rename');
    await fillIn('Group title', 'Late shift');

    await press('Save');

    expect(await screen.findByRole('heading', {name: 'Late shift'})).toBeOnTheScreen();
  });

  it('adds someone', async () => {
    await openGroupInfo();
    await press('Add people');
    await press('Rosa Marin', 'checkbox');

    await press('Add 1 person');

    expect(await screen.findByRole('heading', {name: '4 members'})).toBeOnTheScreen();
  });

  it('leaves the group, after asking', async () => {
    await openGroupInfo();
    await press('Leave group');

    await press('Leave');

    expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  });
});
