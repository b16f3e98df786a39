import {randomBytes} from 'node:crypto';
import {expect, it} from 'vitest';

import {CLOSE_CODES, MAX_WRONG_CODES} from '@earshot/protocol';
import {announce, put, send} from '@earshot/server/src/attachments/testing/files';
import {roomOf} from '@earshot/server/src/channels/audiences';
import {WORDS} from '@earshot/server/src/channels/testing/channel';
import {Visitor} from '@earshot/server/testing/accounts';

import {clusterForThisFile} from './support/cluster';
import {
  callOver,
  channelOver,
  chatOver,
  downloadFrom,
  foundCompany,
  isHeard,
  uploadTo,
} from './support/people';

const cluster = await clusterForThisFile({SMS_PER_NUMBER_PER_DAY: '1'});
const nodes = await Promise.all([cluster.startNode(), cluster.startNode()]);
const [east, west] = nodes;
const newCompany = () => foundCompany(cluster, east);
const [eastDoor, westDoor] = nodes.map(({url}) => ({url, sms: cluster.sms}));

it('delivers a message to a phone on the other node', async () => {
  const {ana, ben} = await chatOver(await newCompany(), nodes);

  await ana.say('Gate 4 is shut');

  expect(await ben.socket.next('message.new')).toMatchObject({body: 'Gate 4 is shut'});
});

it('brings a receipt back from the other node', async () => {
  const {ana, ben} = await chatOver(await newCompany(), nodes);
  const message = await ana.say('Gate 4 is shut');

  await ben.read(message);

  const {ticks} = await ana.socket.next('receipt.update');
  expect(ticks).toEqual([{messageId: message.id, tick: 'read'}]);
});

it('carries a call both ways', async () => {
  const {ana, ben, streamId} = await callOver(await newCompany(), nodes);

  expect(await isHeard(ana, ben, streamId)).toBe(true);
  expect(await isHeard(ben, ana, streamId)).toBe(true);
});

it('carries a transmission to a listener on the other node', async () => {
  const {ana, ben} = await channelOver(await newCompany(), nodes);

  await ana.speak(await ana.takeFloor());

  expect(await ben.socket.nextFrame()).toMatchObject({sequence: 0, payload: new Uint8Array(WORDS)});
});

it("stops sending a channel's audio to a node once its last listener there has left", async () => {
  const {ben} = await channelOver(await newCompany(), nodes);
  const topic = `earshot:room:${roomOf(ben.channelId)}`;
  const nodesSentTo = async () => Number((await cluster.redis.ask('PUBSUB', 'NUMSUB', topic))[1]);
  await expect.poll(nodesSentTo).toBe(2);

  await ben.leave();

  await expect.poll(nodesSentTo).toBe(1);
});

it('refuses Talk while someone on the other node holds the floor', async () => {
  const {ana, ben} = await channelOver(await newCompany(), nodes);
  await ana.takeFloor();

  ben.press();

  expect(await ben.socket.next('ptt.busy')).toMatchObject({speakerId: ana.id});
});

it('serves a file that the other node stored', async () => {
  const {ana, ben} = await newCompany();
  const file = randomBytes(1_000_000);
  const fileId = await uploadTo(east, ana, file);
  await send(ana, ben, fileId);

  expect(file.equals(await downloadFrom(west, ben, fileId))).toBe(true);
});

it('takes an upload whose URL the other node signed', async () => {
  const {uploadUrl} = await announce((await newCompany()).ana);

  expect((await put(west.reach(uploadUrl), 'Lift at 9')).status).toBe(200);
});

it('counts wrong codes on both nodes towards one lock', async () => {
  const {company, invite} = await newCompany();
  const ida = await invite('Ida Novak');
  await ida.askForCode();
  await ida.guessWrong(MAX_WRONG_CODES - 1);

  const answer = await new Visitor(westDoor, company, ida.phoneE164).guessWrong();

  expect(answer.body.error.code).toBe('locked');
});

it('spends one SMS budget from both nodes', async () => {
  const {company, admin} = await newCompany();
  await new Visitor(eastDoor, company, admin.employee.phoneE164).signIn();

  const answer = await new Visitor(westDoor, company, admin.employee.phoneE164).askForCode();

  expect(answer.body.error.code).toBe('sms_budget');
});

it('shows someone coming online on the other node', async () => {
  const {ana, ben} = await newCompany();
  const watcher = await ana.connect(east);
  watcher.send('presence.watch', {employeeIds: [ben.id]});
  await watcher.next('presence');

  await ben.connect(west);

  expect((await watcher.next('presence')).people).toMatchObject([{isOnline: true}]);
});

it('signs a deactivated employee out of the other node', async () => {
  const {admin, ben} = await newCompany();
  const socket = await ben.connect(west);

  await admin.patch(`/admin/employees/${ben.id}`, {status: 'deactivated'});

  expect(await socket.closed).toEqual({code: CLOSE_CODES.signedOut, reason: 'deactivated'});
});

it('carries on after a message on the bus that it cannot read', async () => {
  const workplace = await newCompany();
  const {ana, ben} = await chatOver(workplace, nodes);
  await cluster.redis.ask('PUBLISH', `earshot:company:${workplace.company.id}`, 'not ours');

  await ana.say('Still here');

  expect(await ben.socket.next('message.new')).toMatchObject({body: 'Still here'});
});
