import {randomUUID} from 'node:crypto';

import type {Conversation, Message, SyncPage, Tick} from '@earshot/protocol';

import {type Person, companyOf, unusedPhoneNumber} from './company';
import type {TestServer} from './testServer';
import type {Reachable, TestSocket} from './testSocket';

/** A connected member of one conversation. */
export class Chatter {
  readonly id: string;

  private constructor(
    readonly person: Person,
    readonly socket: TestSocket,
    private readonly conversationId: string,
  ) {
    this.id = person.id;
  }

  static async connect(person: Person, conversationId: string, node?: Reachable): Promise<Chatter> {
    return new Chatter(person, await person.connect(node), conversationId);
  }

  /** Sends without waiting, and returns the message's id. */
  type(body: string, id: string = randomUUID()): string {
    this.socket.send('message.send', {id, conversationId: this.conversationId, kind: 'text', body});
    return id;
  }

  say(body: string, id?: string): Promise<Message> {
    const sentId = this.type(body, id);
    return this.socket.next('message.ack', message => message.id === sentId);
  }

  /** Says "0", "1" and so on, in one burst. */
  async count(total: number): Promise<Message[]> {
    const ids = Array.from({length: total}, (_, index) => this.type(String(index)));
    const acks = await this.socket.all('message.ack');
    return acks.slice(-ids.length);
  }

  async receive(...messages: Message[]): Promise<void> {
    this.socket.send('receipt.delivered', {messageIds: messages.map(({id}) => id)});
    await this.socket.next('receipt.ack');
  }

  async read(...messages: Message[]): Promise<void> {
    this.socket.send('receipt.read', {messageIds: messages.map(({id}) => id)});
    await this.socket.next('receipt.ack');
  }

  async remove({id}: Message): Promise<void> {
    this.socket.send('message.delete', {id});
    await this.socket.next('message.deleted');
  }

  async history(): Promise<Message[]> {
    return (await this.person.get(`/conversations/${this.conversationId}/messages`)).body.messages;
  }

  async sync(cursor = ''): Promise<SyncPage> {
    return (await this.person.get(`/sync?cursor=${cursor}`)).body;
  }

  /** Every page from the cursor on. */
  async syncAll(cursor = ''): Promise<SyncPage[]> {
    const page = await this.sync(cursor);
    return page.hasMore ? [page, ...(await this.syncAll(page.cursor))] : [page];
  }

  async tickOf({id}: Message): Promise<Tick> {
    return (await this.history()).find(message => message.id === id)!.tick;
  }

  leave() {
    return this.person.post(`/conversations/${this.conversationId}/leave`);
  }

  add(...memberIds: string[]) {
    return this.person.post(`/conversations/${this.conversationId}/members`, {memberIds});
  }
}

/** A new company with one conversation, which is direct if it has two members. */
export async function chatOf(server: TestServer, size: number) {
  const {company, admin, people} = await companyOf(server, size + 1);
  const outsider = people.pop()!;
  const {body} = await people[0]!.post('/conversations', {
    memberIds: people.slice(1).map(({id}) => id),
    title: size > 2 ? 'Night shift' : undefined,
  });
  const chat: Conversation = body.conversation;
  const members = await Promise.all(people.map(person => Chatter.connect(person, chat.id)));
  const [ana, ben, cleo] = members as [Chatter, Chatter, Chatter];
  return {company, admin, outsider, chat, members, ana, ben, cleo};
}

/** Adds employees who have no session, and returns their ids. */
export async function addCrowd(
  server: TestServer,
  companyId: string,
  size: number,
): Promise<string[]> {
  const rows = await server.services.db.Employee.bulkCreate(
    Array.from({length: size}, () => ({
      companyId,
      phoneE164: unusedPhoneNumber(),
      fullName: 'Temp',
    })),
    {returning: false},
  );
  return rows.map(row => row.id);
}

export function bodiesOf(messages: {body: string | null}[]): (string | null)[] {
  return messages.map(message => message.body);
}
