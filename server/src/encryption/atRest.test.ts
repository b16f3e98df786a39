import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {beforeAll, expect, it} from 'vitest';

import {companyWithAna, invite} from '../../testing/accounts';
import {Chatter} from '../../testing/chats';
import {Person} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {announce, put, urlOf, watchStorage} from '../attachments/testing/files';
import {Radio, WORDS, addChannelOf} from '../channels/testing/channel';
import {queryRows} from '../db/queryRows';

const server = await serverForThisFile();
const {db, log} = server.services;
log.level = 'debug';
const storedFiles = await watchStorage(server);

const LATITUDE = 51.50731234;
/** Codes, tokens and signatures join these as the day goes on. */
const secrets: Record<string, string> = {
  text: 'The safe is behind the crane',
  refusedText: 'Nobody should ever see this',
  caption: 'Sign this before noon',
  link: 'tenders.example/quay-bid',
  meeting: 'Talks about the merger',
  contact: 'Wilhelmina Oyelaran',
  position: String(LATITUDE),
  fileName: 'Redundancies',
  fileContent: 'Twelve posts go in March',
  thumbnail: 'A very small picture',
  speech: WORDS.toString(),
};

async function signInIda(workplace): Promise<Person> {
  const {ida} = await invite(server, workplace);
  secrets.usedCode = await ida.receiveCode();
  await ida.guessWrong();
  const {employee, token} = (await ida.enter(secrets.usedCode)).body;
  secrets.token = token;
  secrets.waitingCode = await workplace.anaAgain.receiveCode();
  return new Person(server, employee, token);
}

async function uploadFile(person: Person): Promise<string> {
  const facts = {fileName: `${secrets.fileName}.pdf`, size: secrets.fileContent.length};
  const {id, uploadUrl, thumbnailUploadUrl} = await announce(person, facts);
  await put(thumbnailUploadUrl, secrets.thumbnail);
  await put(uploadUrl, 'Cut short');
  await put(uploadUrl, secrets.fileContent);
  const downloadUrl = await urlOf(person, id);
  await (await fetch(downloadUrl)).text();
  secrets.uploadSignature = new URL(uploadUrl).searchParams.get('signature');
  secrets.downloadSignature = new URL(downloadUrl).searchParams.get('signature');
  return id;
}

async function sendEveryKind(sender: Chatter, conversationId: string) {
  const times = {startsAt: '2030-01-01T08:00:00Z', endsAt: '2030-01-01T09:00:00Z'};
  for (const content of [
    {kind: 'text', body: secrets.text},
    {kind: 'link', payload: {url: `https://${secrets.link}`}},
    {kind: 'meeting', payload: {title: secrets.meeting, ...times}},
    {kind: 'contact', payload: {name: secrets.contact, phones: []}},
    {kind: 'location', payload: {lat: LATITUDE, lng: 0}},
    {kind: 'document', body: secrets.caption, attachmentId: await uploadFile(sender.person)},
  ]) {
    sender.socket.send('message.send', {id: randomUUID(), conversationId, ...content});
    await sender.socket.next('message.ack');
  }
}

/** A fault is what gets logged at length, so the day has some. */
async function meetFaults(sender: Chatter) {
  const {uploadUrl} = await announce(sender.person);
  secrets.failedSignature = new URL(uploadUrl).searchParams.get('signature');
  for (const table of ['messages', 'attachments']) {
    await db.sequelize.query(`ALTER TABLE ${table} ADD CHECK (false) NOT VALID`);
  }
  await put(uploadUrl, 'Lift at 9');
  await announce(sender.person, {fileName: secrets.fileName});
  sender.type(secrets.refusedText);
  await sender.socket.next('error');
}

beforeAll(async function liveADay() {
  const workplace = await companyWithAna(server);
  const {admin, ana} = workplace;
  const person = await signInIda(workplace);
  const {conversation} = (await person.post('/conversations', {memberIds: [ana.id]})).body;
  const ida = await Chatter.connect(person, conversation.id);
  await sendEveryKind(ida, conversation.id);
  ida.socket.send('location.update', {lat: LATITUDE, lng: 0, accuracyM: 5});
  const channel = await addChannelOf(admin, [person, ana]);
  await (await Radio.listening(person, channel.id)).transmit();
  await ana.get('/sync');
  await meetFaults(ida);
});

async function readDatabase(): Promise<string> {
  const tables = await queryRows(
    db,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    {},
  );
  const rows = await Promise.all(
    tables.map(({tablename}) => queryRows(db, `SELECT whole::text FROM ${tablename} whole`, {})),
  );
  return JSON.stringify(rows);
}

async function readMediaFolder(): Promise<string> {
  const paths = await storedFiles();
  return [...paths, ...(await Promise.all(paths.map(path => readFile(path, 'latin1'))))].join('\n');
}

/** PostgreSQL prints bytes as hex. Six digits turn up by chance inside ids, so a code must stand alone. */
function shows(raw: string, secret: string): boolean {
  const bytes = Buffer.from(secret);
  const asText = /^\d+$/.test(secret) ? raw.split(/[^\w.]/).includes(secret) : raw.includes(secret);
  return asText || raw.includes(bytes.toString('hex')) || raw.includes(bytes.toString('base64url'));
}

it.each([
  ['the database', readDatabase, 'Ida Novak'],
  ['the media folder', readMediaFolder, server.mediaDir],
  ['the log', () => server.logLines.join(''), 'An event failed'],
])(
  'keeps no text, file, position, speech, code, token or signature in %s',
  async (_, read, sample) => {
    const raw = await read();

    expect(raw).toContain(sample);
    expect(Object.keys(secrets).filter(name => shows(raw, secrets[name]))).toEqual([]);
  },
);

it('logs no phone number', () => {
  const numbers = server.sms.sent.map(({phoneE164}) => phoneE164.slice(1));

  expect(server.logLines.join('')).not.toMatch(new RegExp(numbers.join('|')));
});
