import {CLOSE_CODES, type ServerEvent, type SessionEndReason} from '@earshot/protocol';

import type {Bus, Subscription} from '../gateways/bus';
import {type Connection, encodeEvent} from './connection';
import {Rooms} from './rooms';

interface OnlineCompany {
  connectionsByEmployee: Map<string, Connection[]>;
  subscription: Subscription;
}

type CompanyMessage =
  | {
      kind: 'toEmployees';
      employeeIds: readonly string[];
      bytes: Uint8Array;
      exceptConnectionId?: string;
    }
  | {kind: 'toCompany'; bytes: Uint8Array}
  | {kind: 'endSessions'; sessionIds: readonly string[]; reason: SessionEndReason}
  | {kind: 'signal'; name: string; data: unknown};

export type Signal<T> = (companyId: string, data: T) => void;

/** Reaches a company's connected phones, on whichever node they are. Call it after the commit. */
export class Hub {
  readonly rooms: Rooms;
  private readonly companies = new Map<string, OnlineCompany>();
  private readonly signalHandlers = new Map<string, Signal<unknown>>();

  constructor(private readonly bus: Bus) {
    this.rooms = new Rooms(bus);
  }

  toEmployees(
    companyId: string,
    employeeIds: readonly string[],
    event: ServerEvent,
    exceptConnectionId?: string,
  ): void {
    const bytes = encodeEvent(event);
    this.publish(companyId, {kind: 'toEmployees', employeeIds, bytes, exceptConnectionId});
  }

  toCompany(companyId: string, event: ServerEvent): void {
    this.publish(companyId, {kind: 'toCompany', bytes: encodeEvent(event)});
  }

  /** For when this node may have committed a change without announcing it. */
  askOwnCompaniesToSync(): void {
    for (const companyId of this.companies.keys()) {
      this.askCompanyToSync(companyId);
    }
  }

  askCompanyToSync(companyId: string): void {
    this.toCompany(companyId, {type: 'sync.needed', data: {}});
    this.toCompany(companyId, {type: 'directory.stale', data: {}});
  }

  endSessions(companyId: string, sessionIds: readonly string[], reason: SessionEndReason): void {
    this.publish(companyId, {kind: 'endSessions', sessionIds, reason});
  }

  /** Makes a function that runs `handler` on each node where someone of the company is connected. */
  defineSignal<T>(name: string, handler: Signal<T>): Signal<T> {
    this.signalHandlers.set(name, handler as Signal<unknown>);
    return (companyId, data) => this.signal(companyId, name, data);
  }

  signal<T>(companyId: string, name: string, data: T): void {
    this.publish(companyId, {kind: 'signal', name, data});
  }

  /** An employee's connections on this node. */
  connectionsOf(companyId: string, employeeId: string): readonly Connection[] {
    return this.companies.get(companyId)?.connectionsByEmployee.get(employeeId) ?? [];
  }

  /** A company's connections on this node. */
  connectionsIn(companyId: string): Connection[] {
    return [...(this.companies.get(companyId)?.connectionsByEmployee.values() ?? [])].flat();
  }

  /** Every connection on this node. */
  allConnections(): Connection[] {
    return [...this.companies.keys()].flatMap(companyId => this.connectionsIn(companyId));
  }

  async add(connection: Connection): Promise<void> {
    const {companyId, employeeId} = connection.caller;
    const company = this.companies.get(companyId) ?? this.open(companyId);
    const others = this.connectionsOf(companyId, employeeId);
    company.connectionsByEmployee.set(employeeId, [...others, connection]);
    await company.subscription.ready;
  }

  remove(connection: Connection): void {
    this.rooms.leaveAll(connection);
    const {companyId, employeeId} = connection.caller;
    const company = this.companies.get(companyId);
    const others = this.connectionsOf(companyId, employeeId).filter(other => other !== connection);
    if (others.length > 0) {
      company?.connectionsByEmployee.set(employeeId, others);
      return;
    }
    company?.connectionsByEmployee.delete(employeeId);
    if (company?.connectionsByEmployee.size === 0) {
      company.subscription.end();
      this.companies.delete(companyId);
    }
  }

  private open(companyId: string): OnlineCompany {
    const subscription = this.bus.subscribe<CompanyMessage>(`company:${companyId}`, message =>
      this.deliver(companyId, message),
    );
    const company = {connectionsByEmployee: new Map(), subscription};
    this.companies.set(companyId, company);
    return company;
  }

  private publish(companyId: string, message: CompanyMessage): void {
    this.bus.publish(`company:${companyId}`, message);
  }

  private deliver(companyId: string, message: CompanyMessage): void {
    switch (message.kind) {
      case 'toEmployees':
        for (const employeeId of message.employeeIds) {
          this.connectionsOf(companyId, employeeId)
            .filter(to => to.id !== message.exceptConnectionId)
            .forEach(to => to.write(message.bytes, false));
        }
        return;
      case 'toCompany':
        this.connectionsIn(companyId).forEach(to => to.write(message.bytes, false));
        return;
      case 'endSessions':
        this.connectionsIn(companyId)
          .filter(connection => message.sessionIds.includes(connection.caller.sessionId))
          .forEach(connection => connection.close(CLOSE_CODES.signedOut, message.reason));
        return;
      case 'signal':
        this.signalHandlers.get(message.name)?.(companyId, message.data);
    }
  }
}
