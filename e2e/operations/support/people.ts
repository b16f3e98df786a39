import {randomUUID} from 'node:crypto';

import {type Company, FRAME_MS} from '@earshot/protocol';
import {announce, bytesOf, put, urlOf} from '@earshot/server/src/attachments/testing/files';
import {Handset} from '@earshot/server/src/calls/testing/callers';
import {Radio, addChannelOf} from '@earshot/server/src/channels/testing/channel';
import {Visitor} from '@earshot/server/testing/accounts';
import {Chatter} from '@earshot/server/testing/chats';
import {Person, unusedPhoneNumber} from '@earshot/server/testing/company';
import {HttpClient} from '@earshot/server/testing/httpClient';

import type {Installation} from './installation';
import type {ServerProcess} from './serverProcess';

type Texts = Pick<Installation, 'sms'>;

export async function signUp({sms}: Texts, node: ServerProcess) {
  const browser = new HttpClient(node.url);
  const phoneE164 = unusedPhoneNumber();
  await browser.post('/companies/code', {phoneE164});
  const form = {name: 'Northgate Freight', country: 'GB', adminName: 'Rosa Marin', phoneE164};
  return browser.post('/companies', {...form, code: sms.lastCodeTo(phoneE164)});
}

/** The same person, with their requests going to another node. */
export function through(node: ServerProcess, {employee, token}: Person): Person {
  return new Person(node, employee, token);
}

/** A company made only through the routes, since a production server has no other way in. */
export async function foundCompany({sms}: Texts, node: ServerProcess) {
  const {body, headers} = await signUp({sms}, node);
  const company: Company = body.company;
  const admin = new Person(node, body.employee, headers.get('Set-Cookie').match(/=([^;]+)/)[1]);

  async function invite(fullName: string): Promise<Visitor> {
    const phone = unusedPhoneNumber();
    await admin.post('/admin/employees', {fullName, phone});
    return new Visitor({url: node.url, sms}, company, phone);
  }

  async function hire(fullName: string): Promise<Person> {
    const {employee, token} = (await (await invite(fullName)).signIn()).body;
    return new Person(node, employee, token);
  }

  return {company, admin, invite, hire, ana: await hire('Ana Costa'), ben: await hire('Ben Okoro')};
}

export type Workplace = Awaited<ReturnType<typeof foundCompany>>;

/** Where Ana's phone is connected, and where Ben's is. */
type Nodes = [ServerProcess, ServerProcess];

export async function chatOver({ana, ben}: Pick<Workplace, 'ana' | 'ben'>, nodes: Nodes) {
  const {id} = (await ana.post('/conversations', {memberIds: [ben.id]})).body.conversation;
  return {
    ana: await Chatter.connect(through(nodes[0], ana), id),
    ben: await Chatter.connect(through(nodes[1], ben), id),
  };
}

export async function channelOver({admin, ana, ben}: Workplace, nodes: Nodes) {
  const {id} = await addChannelOf(admin, [ana, ben]);
  const radios = {
    ana: await Radio.listening(ana, id, nodes[0]),
    ben: await Radio.listening(ben, id, nodes[1]),
  };
  await radios.ben.socket.next('ptt.audience', ({listenerCount}) => listenerCount === 2);
  return radios;
}

export async function callOver(workplace: Workplace, nodes: Nodes) {
  const ana = new Handset(workplace.ana, await workplace.ana.connect(nodes[0]));
  const ben = new Handset(workplace.ben, await workplace.ben.connect(nodes[1]));
  return {ana, ben, ...(await ana.talkTo(ben))};
}

/** Keeps talking, as a caller does, until the other side hears it. Rejects if they never do. */
export async function isHeard(speaker: Handset, listener: Handset, streamId: number) {
  const payload = Buffer.from(randomUUID());
  const talking = setInterval(() => speaker.socket.sendFrame({streamId, payload}), FRAME_MS);
  try {
    let isSame = false;
    while (!isSame) {
      isSame = payload.equals((await listener.socket.nextFrame()).payload);
    }
    return isSame;
  } finally {
    clearInterval(talking);
  }
}

export async function uploadTo(node: ServerProcess, person: Person, content: Buffer) {
  const {id, uploadUrl} = await announce(through(node, person), {size: content.length});
  await put(node.reach(uploadUrl), content);
  return id;
}

export async function downloadFrom(node: ServerProcess, person: Person, attachmentId: string) {
  return bytesOf(await fetch(node.reach(await urlOf(through(node, person), attachmentId))));
}
