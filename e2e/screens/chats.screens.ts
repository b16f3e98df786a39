import {it} from 'vitest';

import {DAY_MS, MAX_TEXT_CHARACTERS, MINUTE_MS} from '@earshot/protocol';
import {Chatter, addCrowd, chatOf} from '@earshot/server/testing/chats';
import {companyOf} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {
  LONG_TITLE,
  awkwardGroupOf,
  closeSheet,
  hold,
  openChat,
  sendText,
  tap,
} from '../support/chats';
import {demoPerson} from '../support/demo';
import {openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();

it('a working day', async () => {
  await (await demoPerson(server, 'priya')).connect();
  const phone = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  await phone.getByText('Quay 4 day shift').waitFor();
  await capture(phone, 'chats/list');

  await openChat(phone, 'Quay 4 day shift');
  await capture(phone, 'chats/group');
  await tap(phone, 'Attach');
  await capture(phone, 'chats/attach');
  await tap(phone, /^Document$/);
  await capture(phone, 'chats/attach-document');
  await closeSheet(phone);

  await tap(phone, 'Back');
  await phone.getByRole('searchbox').fill('crane');
  await capture(phone, 'chats/search');
  await tap(phone, 'Crane 3 is locked out');
  await capture(phone, 'chats/found-message');
});

it('loading, failed and empty', async () => {
  const {admin} = await companyOf(server, 0);
  const phone = await openPhoneOf(browser, admin, {
    prepare: page => page.route('**/sync*', () => {}),
  });
  await capture(phone, 'chats/loading');

  await phone.route('**/sync*', route => route.abort());
  await phone.reload();
  await phone.getByRole('button', {name: 'Retry'}).waitFor();
  await capture(phone, 'chats/failed');

  await phone.unrouteAll();
  await phone.getByText('No conversations yet').waitFor();
  await capture(phone, 'chats/empty');
  await phone.getByRole('searchbox').fill('crane');
  await capture(phone, 'chats/search-no-match');
});

it('ticks, the delivery report and deleting', async () => {
  const {ana, ben, cleo, members, company} = await chatOf(server, 4);
  const crowd = await addCrowd(server, company.id, 496);
  const others = members.slice(1);
  await ana.read(await ben.say('Tides are on www.example.com/tides, or ring 020 7946 0123.'));
  await ana.remove(await ana.say('Wrong chat'));
  const read = await ana.say('Everyone has read this');
  const delivered = await ana.say('Every phone has this');
  const partly = await ana.say('Muster at gate 2');
  await ana.say('Only the server has this');
  await Promise.all(others.map(member => member.read(read).then(() => member.receive(delivered))));
  await Promise.all([ben.read(partly), cleo.receive(partly)]);
  const phone = await openPhoneOf(browser, ana.person);
  await openChat(phone, 'Night shift');
  await capture(phone, 'chats/ticks');

  await hold(phone, 'Muster at gate 2');
  await capture(phone, 'chats/delivery-report');
  await tap(phone, 'Delete for everyone');
  await capture(phone, 'chats/delete');
  await closeSheet(phone);

  await ana.add(...crowd);
  await sendText(phone, 'Storm warning from 14:00');
  await hold(phone, 'Storm warning from 14:00');
  await capture(phone, 'chats/delivery-report-500');
});

it('offline, failed, too long and a draft', async () => {
  const {ana, ben} = await chatOf(server, 2);
  await ben.say('Where is the gear cage?');
  const phone = await openPhoneOf(browser, ana.person, {prepare: page => page.clock.install()});
  await openChat(phone, 'Ben Okoro');
  await hold(phone, 'Where is the gear cage?');
  await capture(phone, 'chats/copy');
  await closeSheet(phone);

  await phone.context().setOffline(true);
  await sendText(phone, 'At bay 14');
  await phone.clock.fastForward(DAY_MS + MINUTE_MS);
  await sendText(phone, 'No signal down in the hold');
  await capture(phone, 'chats/offline');

  const composer = phone.getByRole('textbox', {name: 'Message'});
  await composer.fill(''.padEnd(MAX_TEXT_CHARACTERS + 12, 'Check every lashing twice. '));
  await capture(phone, 'chats/too-long');
  await tap(phone, 'Back');
  await capture(phone, 'chats/list-offline');
});

it('long and right-to-left names, and a deactivated colleague', async () => {
  const {admin, ana, longNamed, rightToLeft, chatId} = await awkwardGroupOf(server);
  const lines = [
    [longNamed, 'Use https://example.com/terminal/north/reefers/monitoring/2027/week-01/readings'],
    [rightToLeft, 'الرافعة رقم 3 جاهزة للعمل، وسنبدأ التفريغ بعد عشر دقائق.'],
  ] as const;
  for (const [person, text] of lines) {
    const direct = await person.post('/conversations', {memberIds: [ana.id]});
    await (await Chatter.connect(person, direct.body.conversation.id)).say(text);
    await (await Chatter.connect(person, chatId)).say(text);
  }
  await ana.patch(`/conversations/${chatId}`, {muted: true});
  const phone = await openPhoneOf(browser, ana);
  await phone.getByText(LONG_TITLE).waitFor();
  await capture(phone, 'chats/list-long-names');
  await openChat(phone, LONG_TITLE);
  await capture(phone, 'chats/group-long-names');

  await tap(phone, 'Back');
  await openChat(phone, longNamed.employee.fullName);
  await capture(phone, 'chats/direct');
  await admin.patch(`/admin/employees/${longNamed.id}`, {status: 'deactivated'});
  await capture(phone, 'chats/deactivated');
});

it('a new chat', async () => {
  const phone = await openPhoneOf(browser, await demoPerson(server, 'omar'));
  await tap(phone, 'New chat');
  for (const name of ['Darío Peña', 'Grace Adeyemi', 'Jonah Whitfield']) {
    await phone.getByRole('checkbox', {name}).click();
  }
  await capture(phone, 'chats/pick');

  await tap(phone, 'New group');
  await tap(phone, 'Create group');
  await capture(phone, 'chats/new-group');

  await phone.getByRole('textbox', {name: 'Group title'}).fill('Transformer lift');
  await tap(phone, 'Create group');
  await phone.getByRole('heading', {name: 'Transformer lift'}).waitFor();
  await capture(phone, 'chats/no-messages');
});

it('a refused permission, asked for from a sheet', async () => {
  const {ana} = await chatOf(server, 3);
  const phone = await openPhoneOf(browser, ana.person, {refuse: ['camera']});
  await openChat(phone, 'Night shift');
  await tap(phone, 'Attach');
  await tap(phone, 'Photo/Video');
  await tap(phone, /^Take/);
  await phone.getByText('Earshot needs the camera').waitFor();
  await capture(phone, 'chats/permission');
});
