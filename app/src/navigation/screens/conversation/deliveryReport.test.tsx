import {screen} from '@testing-library/react-native';

import {DELETE_WINDOW_MS} from '@earshot/protocol';

import {
  directChat,
  groupChat,
  hold,
  openChat,
  received,
  say,
} from '../../../../testing/chatScreens';
import {press} from '../../../../testing/screenActions';
import {timeOfDay} from '../../../format/time';

/** Ana is looking at a text that she has sent, and that Ben's phone has stored. */
async function deliveredText(text: string) {
  const chat = await directChat('Morning');
  await say(chat.ana, chat.chatId, text);
  await openChat(chat.ana, 'Ben Okoro');
  await screen.findByLabelText('Delivered');
  return chat;
}

describe('the delivery report', () => {
  it('acceptance check 4: has a row for each recipient, with times or "pending"', async () => {
    const {ana, ben, cleo, chatId, server} = await groupChat();
    cleo.services.network.set({isConnected: false});
    const messageId = await say(ana, chatId, 'Muster at six');
    await received(ben, chatId, messageId);
    await ben.session.messenger.markRead([messageId]);
    await new Promise(stored =>
      ben.session.socket.on('receipt.ack', ack => ack.state === 'read' && stored(ack)),
    );
    await openChat(ana, 'Night shift');

    await hold('Muster at six');

    const time = timeOfDay(server.clock.now());
    const rows = await screen.findAllByRole('listitem');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName('Cleo Park, delivered pending, read pending');
    expect(rows[1]).toHaveAccessibleName(`Ben Okoro, delivered ${time}, read ${time}`);
  });

  it('says that it needs a connection', async () => {
    const {ana} = await deliveredText('Gate 2');
    ana.services.network.set({isConnected: false});

    await hold('Gate 2');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('deletes a message for everyone, after asking', async () => {
    await deliveredText('Wrong chat');
    await hold('Wrong chat');
    await press('Delete for everyone');
    await screen.findByRole('heading', {name: 'Delete this message?'});

    await press('Delete for everyone');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Wrong chat')).toBeNull();
  });

  it('stops offering to delete after an hour', async () => {
    const {ana} = await deliveredText('Old news');
    ana.services.network.set({isConnected: false});
    ana.services.clock.advance(DELETE_WINDOW_MS + 1);

    await hold('Old news');

    await screen.findByRole('heading', {name: 'Delivery report'});
    expect(screen.queryByRole('button', {name: 'Delete for everyone'})).toBeNull();
  });
});
