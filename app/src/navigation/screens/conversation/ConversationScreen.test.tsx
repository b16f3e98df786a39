import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {DAY_MS, MAX_TEXT_CHARACTERS, MINUTE_MS} from '@earshot/protocol';

import {
  directChat,
  groupChat,
  hold,
  idOf,
  openChat,
  received,
  say,
  sendText,
} from '../../../../testing/chatScreens';
import type {Phone} from '../../../../testing/phone';
import {fillIn, press} from '../../../../testing/screenActions';
import {selectChat} from '../../../redux/chatsSlice';

const lastMessageOn = (phone: Phone, chatId: string) =>
  selectChat(phone.state, chatId)!.lastMessage!;

describe('sending', () => {
  it('acceptance check 3: a text arrives, and its tick moves from sent to delivered to read', async () => {
    const {ana, ben, chatId} = await directChat('Morning');
    ben.services.network.set({isConnected: false});
    await openChat(ana, 'Ben Okoro');

    await sendText('Berth 2 is clear');
    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();

    ben.services.network.set({isConnected: true});
    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();

    screen.unmount();
    await openChat(ben, 'Ana Costa');
    expect(await screen.findByText('Berth 2 is clear')).toBeOnTheScreen();
    await waitFor(() => expect(lastMessageOn(ana, chatId).tick).toBe('read'));

    screen.unmount();
    await openChat(ana, 'Ben Okoro');
    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('acceptance check 5: two messages sent in airplane mode arrive once, in order', async () => {
    const {ana, ben} = await directChat('Morning');
    await openChat(ana, 'Ben Okoro');
    ana.services.network.set({isConnected: false});
    await sendText('Step one');
    await sendText('Step two');
    expect(screen.getAllByLabelText('Sending')).toHaveLength(2);

    ana.services.network.set({isConnected: true});

    screen.unmount();
    await openChat(ben, 'Ana Costa');
    await screen.findByText('Step two');
    const shown = screen.getAllByText(/^Step/).map(text => text.props.children);
    expect(shown).toEqual(['Step one', 'Step two']);
  });

  it('sends a message that failed after a day offline when Retry is pressed', async () => {
    const {ana} = await directChat('Morning');
    await openChat(ana, 'Ben Okoro');
    ana.services.network.set({isConnected: false});
    await sendText('Late news');
    ana.services.clock.advance(DAY_MS + MINUTE_MS);
    await screen.findByText('Not sent');
    ana.services.network.set({isConnected: true});

    await press('Retry');

    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
  });

  it('drops a message that is deleted before it was sent', async () => {
    const {ana} = await directChat('Morning');
    await openChat(ana, 'Ben Okoro');
    ana.services.network.set({isConnected: false});
    await sendText('Never mind');
    await hold('Never mind');
    await press('Delete');

    await press('Delete');

    await waitFor(() => expect(screen.queryByText('Never mind')).toBeNull());
    expect(await ana.session.messenger.countUnsent()).toBe(0);
  });

  it('says how much of a text is too long, and will not send it', async () => {
    await openChat((await directChat('Morning')).ana, 'Ben Okoro');

    await fillIn('Message', '👷🏽'.repeat(MAX_TEXT_CHARACTERS + 2));

    expect(screen.getByText(/limited to 4,000 characters. Remove 2/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('keeps a draft when the chat is left', async () => {
    await openChat((await directChat('Morning')).ana, 'Ben Okoro');
    await fillIn('Message', 'Half a thought');

    await press('Back');

    await press(/Draft/);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('shows why a message failed in a group that the sender was taken out of', async () => {
    const {ana, ben, admin} = await directChat();
    const {body} = await admin.post('/admin/groups', {
      name: 'Yard',
      memberIds: [ana, ben].map(idOf),
    });
    await openChat(ana, 'Yard');
    ana.services.network.set({isConnected: false});
    await sendText('Anyone there?');
    await admin.patch(`/admin/groups/${body.group.id}`, {memberIds: [idOf(ben)]});

    ana.services.network.set({isConnected: true});

    expect(await screen.findByText('You are no longer in this group.')).toBeOnTheScreen();
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  it('closes the composer and the call button once the colleague is deactivated', async () => {
    const {ana, ben, admin} = await directChat('Morning');
    await openChat(ana, 'Ben Okoro');

    await admin.patch(`/admin/employees/${idOf(ben)}`, {status: 'deactivated'});

    expect(await screen.findByText(/no longer on Earshot/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Message|Call)$/)).toBeNull();
  });
});

describe('reading', () => {
  /** Ben writes, and Ana's phone draws his message and stores whatever follows from that. */
  async function bringIntoView({ana, ben, chatId}: Awaited<ReturnType<typeof groupChat>>) {
    await say(ben, chatId, 'Are you there?');
    await screen.findByText('Today', {includeHiddenElements: true});
    await act(() => ana.session.messenger.sync());
  }

  it('marks a message as read when it comes into view', async () => {
    const group = await groupChat();
    await openChat(group.ana, 'Night shift');

    await bringIntoView(group);

    expect(selectChat(group.ana.state, group.chatId)?.unreadCount).toBe(0);
  });

  it('leaves a message unread while a call covers the chat', async () => {
    const group = await groupChat();
    await openChat(group.ana, 'Night shift');
    await group.cleo.session.calls.place(idOf(group.ana));
    await screen.findByRole('button', {name: 'Accept'});

    await bringIntoView(group);

    expect(selectChat(group.ana.state, group.chatId)?.unreadCount).toBe(1);
  });

  it('marks what arrived in a pocket as read when the app returns to the front', async () => {
    const {ana, ben, chatId} = await directChat('Morning');
    await openChat(ana, 'Ben Okoro');
    ana.services.foreground.set(false);
    await say(ben, chatId, 'Are you there?');
    await screen.findByText('Are you there?');

    ana.services.foreground.set(true);

    await waitFor(() => expect(lastMessageOn(ben, chatId).tick).toBe('read'));
  });

  it('names the sender once above a run of messages in a group', async () => {
    const {ana, ben, chatId} = await groupChat();
    await say(ben, chatId, 'Crane 3 is down');
    await received(ana, chatId, await say(ben, chatId, 'Use crane 4'));

    await openChat(ana, 'Night shift');

    await screen.findByText('Use crane 4');
    expect(screen.getAllByText('Ben Okoro')).toHaveLength(1);
  });

  it('dials a number that is tapped', async () => {
    await openChat((await directChat('Ring the gate on 020 7946 0123')).ana, 'Ben Okoro');

    await press('020 7946 0123', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460123');
  });

  it('copies the text of a message that is held', async () => {
    const {ana} = await directChat('Seal 48213');
    await openChat(ana, 'Ben Okoro');
    await hold('Seal 48213');

    await press('Copy');

    expect(ana.services.clipboard.copied).toEqual(['Seal 48213']);
  });
});
