import type {WebSocket as NodeWebSocket} from 'ws';

import type {ServerEventType} from '@earshot/protocol';
import type * as ServerChats from '@earshot/server/testing/chats';
import type {Person} from '@earshot/server/testing/company';

import type {Chat, ChatMessage, Thread} from '../src/messenger/types';
import {selectChat, selectThread} from '../src/redux/chatsSlice';
import {selectIsOnline} from '../src/redux/connectionSlice';
import {type Phone, phoneOf} from './phone';
import {type Workplace, importOutsideJest, workplaceOf} from './realServer';

/** One conversation on one phone, driven through the messenger as its screens would. */
export class PhoneChat {
  /** Events of these types never reach the app. */
  readonly lostEvents = new Set<ServerEventType>();

  private constructor(
    public phone: Phone,
    readonly person: Person,
    readonly id: string,
  ) {}

  static async of(workplace: Workplace, person: Person, id: string): Promise<PhoneChat> {
    const chat = new PhoneChat(await phoneOf(workplace, person), person, id);
    chat.filterEvents();
    await chat.reconnect();
    return chat;
  }

  get messenger() {
    return this.phone.session.messenger;
  }

  get row(): Chat | undefined {
    return selectChat(this.phone.state, this.id);
  }

  get thread(): Thread {
    return selectThread(this.phone.state, this.id)!;
  }

  until(condition: (row: Chat | undefined) => unknown): Promise<void> {
    return this.phone.until(() => condition(this.row));
  }

  async open(atMessageId?: string): Promise<Thread> {
    this.messenger.threads.open(this.id, atMessageId);
    await this.until(() => this.thread);
    return this.thread;
  }

  /** Returns the message's id once it is in the outbox. */
  async send(body: string): Promise<string> {
    const id = this.phone.services.random.uuid();
    await this.messenger.send({id, conversationId: this.id, kind: 'text', body});
    return id;
  }

  /** Resolves once the server has the chat's last message, and it has this text. */
  async sees(body: string): Promise<ChatMessage> {
    await this.until(row => row?.lastMessage?.body === body && row.lastMessage.seq);
    return this.row!.lastMessage!;
  }

  goOffline(): void {
    this.phone.services.network.set({isConnected: false});
  }

  async reconnect(): Promise<void> {
    this.goOffline();
    this.phone.services.network.set({isConnected: true});
    await this.phone.until(selectIsOnline);
    await this.messenger.sync();
  }

  async restart(): Promise<void> {
    this.phone = await this.phone.restart();
  }

  private filterEvents(): void {
    const {services} = this.phone;
    services.openWebSocket = url => {
      const opened = services.network.openWebSocket(url);
      const socket = opened as unknown as NodeWebSocket;
      const emit = socket.emit.bind(socket);
      socket.emit = (name: string, ...args: unknown[]) =>
        (name === 'message' && this.lostEvents.has(JSON.parse(String(args[0])).type)) ||
        emit(name, ...args);
      return opened;
    };
  }
}

/** Someone in a conversation, on a bare socket. */
export async function chatter(person: Person, conversationId: string) {
  const {Chatter} = await importOutsideJest<typeof ServerChats>('@earshot/server/testing/chats.ts');
  return Chatter.connect(person, conversationId);
}

/** A group in which Ana has a whole phone, and Ben and Cleo have bare sockets. */
export async function groupOnPhone() {
  const workplace = await workplaceOf(3);
  const [first, second, third] = workplace.people as [Person, Person, Person];
  const {body} = await first.post('/conversations', {
    title: 'Night shift',
    memberIds: [second.id, third.id],
  });
  const id: string = body.conversation.id;
  return {
    workplace,
    ana: await PhoneChat.of(workplace, first, id),
    ben: await chatter(second, id),
    cleo: await chatter(third, id),
    anasNewPhone: async () => PhoneChat.of(workplace, await first.onAnotherPhone(), id),
  };
}
