import type {WebSocket} from 'ws';

import {
  CLOSE_CODES,
  type Employee,
  type Message,
  type ServerEvent,
  clientEvents,
} from '@earshot/protocol';
import type {Clock} from '@earshot/server/src/gateways/clock';
import {Refusal, refusalFor} from '@earshot/server/src/refusal';
import {type RawEvent, readEvent} from '@earshot/server/src/socket/readEvent';

import type {FakeAccounts} from './accounts';

function send(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

/** Echoes each text to everyone else who is connected. It keeps no conversations or members. */
export class EchoSocket {
  private readonly signedIn = new Map<WebSocket, Employee>();
  private readonly messages = new Map<string, Message>();

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly clock: Clock,
  ) {}

  serve(socket: WebSocket): void {
    socket.on('close', () => this.signedIn.delete(socket));
    socket.on('message', (bytes: Buffer) => {
      const sender = this.signedIn.get(socket);
      try {
        if (sender) {
          this.echo(socket, sender, readEvent(bytes));
        } else {
          this.greet(socket, readEvent(bytes));
        }
      } catch (error) {
        const refusal = refusalFor(error);
        if (sender) {
          send(socket, {type: 'error', data: refusal.body});
        } else {
          socket.close(CLOSE_CODES.signedOut, refusal.code);
        }
      }
    });
  }

  private greet(socket: WebSocket, {data}: RawEvent): void {
    const employee = this.accounts.authenticate(clientEvents['session.hello'].parse(data).token);
    const serverTime = new Date(this.clock.now()).toISOString();
    this.signedIn.set(socket, employee);
    send(socket, {
      type: 'session.ready',
      data: {employeeId: employee.id, sessionId: employee.id, serverTime},
    });
  }

  private echo(socket: WebSocket, sender: Employee, {type, data}: RawEvent): void {
    const text = type === 'message.send' ? clientEvents[type].parse(data) : undefined;
    if (text?.kind !== 'text') {
      throw new Refusal(400, 'unknown_event', 'The fake backend carries only texts');
    }
    const message = this.messages.get(text.id) ?? {
      ...text,
      senderId: sender.id,
      seq: this.messages.size + 1,
      payload: null,
      attachmentId: null,
      createdAt: new Date(this.clock.now()).toISOString(),
      deletedAt: null,
      tick: 'sent',
    };
    if (!this.messages.has(text.id)) {
      this.messages.set(text.id, message);
      const others = [...this.signedIn.keys()].filter(other => other !== socket);
      others.forEach(other => send(other, {type: 'message.new', data: message}));
    }
    send(socket, {type: 'message.ack', data: message});
  }
}
