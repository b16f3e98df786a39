import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import path from 'node:path';

import type {Message, NewAttachment, NewAttachmentRequest} from '@earshot/protocol';

import {type Person, companyOf} from '../../../testing/company';
import type {TestServer} from '../../../testing/testServer';

interface TestFile extends Partial<NewAttachmentRequest> {
  content?: Buffer | string;
  thumbnail?: string;
}

export const LIFT_PLAN = {fileName: 'Lift plan.pdf', mime: 'application/pdf', size: 9};

export async function pairOn(server: TestServer) {
  const {people, ...rest} = await companyOf(server, 2);
  return {...rest, ana: people[0]!, ben: people[1]!};
}

export async function announce(person: Person, file: TestFile = {}): Promise<NewAttachment> {
  return (await person.post('/attachments', {...LIFT_PLAN, ...file})).body;
}

/** A stream goes with no Content-Length. */
export function put(url: string, body: RequestInit['body']): Promise<Response> {
  return fetch(url, {method: 'PUT', body, duplex: 'half'});
}

export async function upload(person: Person, file: TestFile = {}): Promise<string> {
  const {content = 'Lift at 9', thumbnail, ...facts} = file;
  const attachment = await announce(person, {...facts, size: Buffer.byteLength(content)});
  if (thumbnail) {
    await put(attachment.thumbnailUploadUrl, thumbnail);
  }
  await put(attachment.uploadUrl, content);
  return attachment.id;
}

export async function urlOf(person: Person, id: string): Promise<string> {
  return (await person.get(`/attachments/${id}/url`)).body.url;
}

export async function download(person: Person, id: string, range?: string): Promise<Response> {
  return fetch(await urlOf(person, id), {headers: range ? {Range: range} : {}});
}

export async function bytesOf(response: Response): Promise<Buffer> {
  return Buffer.from(await response.arrayBuffer());
}

/** Sends it as a document with no payload, and returns the socket that hears the outcome. */
export async function offer(sender: Person, recipient: Person, attachmentId: string) {
  const {body} = await sender.post('/conversations', {memberIds: [recipient.id]});
  const socket = await sender.connect();
  const conversationId = body.conversation.id;
  socket.send('message.send', {id: randomUUID(), conversationId, kind: 'document', attachmentId});
  return socket;
}

export async function send(sender: Person, recipient: Person, id: string): Promise<Message> {
  return (await offer(sender, recipient, id)).next('message.ack');
}

async function storedFiles(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.mediaDir, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).map(file => path.join(file.parentPath, file.name));
}

/** Returns a function that lists the files which have been stored since this call. */
export async function watchStorage(server: TestServer) {
  const earlier = await storedFiles(server);
  return async () => (await storedFiles(server)).filter(file => !earlier.includes(file));
}
