import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {GROUP_TOO_LARGE} from '@earshot/protocol';

import {Chatter, addCrowd, bodiesOf, chatOf} from '../../testing/chats';
import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();

describe('a direct chat', () => {
  it('is the same one when both people start it at once', async () => {
    const [ana, ben] = (await companyOf(server, 2)).people;

    const [hers, his] = await Promise.all([
      ana!.post('/conversations', {memberIds: [ben!.id]}),
      ben!.post('/conversations', {memberIds: [ana!.id]}),
    ]);

    expect(hers.body.conversation).toMatchObject({kind: 'direct', id: his.body.conversation.id});
  });

  it('takes no third member', async () => {
    const {ana, outsider} = await chatOf(server, 2);

    expect((await ana.add(outsider.id)).body.error.code).toBe('direct_chat');
  });

  it('cannot be with oneself', async () => {
    const {admin} = await companyOf(server, 0);

    const {body} = await admin.post('/conversations', {memberIds: [admin.id]});

    expect(body.error.message).toBe('Choose at least one colleague');
  });
});

describe('an ad-hoc group', () => {
  it('is made once for a request that is repeated', async () => {
    const [ana, ben] = (await companyOf(server, 2)).people;
    const request = {title: 'Yard', memberIds: [ben!.id], requestId: randomUUID()};
    const first = await ana!.post('/conversations', request);

    const second = await ana!.post('/conversations', request);

    expect(second.body.conversation.id).toBe(first.body.conversation.id);
  });

  it('shows a newcomer nothing from before they joined', async () => {
    const {chat, ana, outsider} = await chatOf(server, 3);
    await ana.say('Before');
    await ana.add(outsider.id);
    await ana.say('After');

    const newcomer = await Chatter.connect(outsider, chat.id);

    expect(bodiesOf(await newcomer.history())).toEqual(['After']);
    expect(bodiesOf((await newcomer.sync()).messages)).toEqual(['After']);
  });

  it('sends nothing more to someone who left', async () => {
    const {ana, cleo} = await chatOf(server, 3);
    await cleo.leave();

    await ana.say('After');

    expect(await cleo.socket.all('message.new')).toEqual([]);
  });

  it('can be renamed by any member', async () => {
    const {chat, ana, ben} = await chatOf(server, 3);

    await ben.person.patch(`/conversations/${chat.id}`, {title: 'Day shift'});

    expect((await ana.sync()).conversations).toMatchObject([{title: 'Day shift'}]);
  });

  it('is muted only for the member who asks', async () => {
    const {chat, ana, ben} = await chatOf(server, 3);

    const {body} = await ben.person.patch(`/conversations/${chat.id}`, {muted: true});

    expect(body.conversation.muted).toBe(true);
    expect((await ana.sync()).conversations).toMatchObject([{muted: false}]);
  });

  it('cannot start with 501 members', async () => {
    const {company, admin} = await companyOf(server, 0);
    const memberIds = await addCrowd(server, company.id, 500);

    const {body} = await admin.post('/conversations', {title: 'Everyone', memberIds});

    expect(body.error.message).toBe(GROUP_TOO_LARGE);
  });

  it('does not grow past 500 when two members add people at once', async () => {
    const {company, ana, ben} = await chatOf(server, 3);
    const crowd = await addCrowd(server, company.id, 498);

    const answers = await Promise.all([ana.add(...crowd.slice(1)), ben.add(crowd[0]!)]);

    expect(answers.map(({status}) => status).sort()).toEqual([200, 400]);
  });
});

it('pages back through history, 50 messages at a time', async () => {
  const {chat, ana, ben} = await chatOf(server, 2);
  const sent = await ana.count(60);
  const path = `/conversations/${chat.id}/messages`;

  const latest = (await ben.person.get(path)).body;
  const older = (await ben.person.get(`${path}?before=${latest.messages[0].id}`)).body;

  expect(latest).toEqual({messages: sent.slice(10), hasMore: true});
  expect(older).toEqual({messages: sent.slice(0, 10), hasMore: false});
});
