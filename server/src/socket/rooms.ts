import type {ServerEvent} from '@earshot/protocol';

import type {Bus, Subscription} from '../gateways/bus';
import {type Connection, encodeEvent} from './connection';

interface Room {
  connections: Set<Connection>;
  subscription: Subscription;
}

interface RoomMessage {
  bytes: Uint8Array;
  binary: boolean;
  fromConnectionId?: string;
}

/**
 * Named sets of connections across all nodes, such as a channel's listeners. A node hears a room
 * only while a connection of its own is in it. A connection that closes leaves its rooms.
 */
export class Rooms {
  private readonly rooms = new Map<string, Room>();
  private readonly namesByConnection = new WeakMap<Connection, Set<string>>();

  constructor(private readonly bus: Bus) {}

  /** The connection is in the room at once. Other nodes reach it once this resolves. */
  async join(name: string, connection: Connection): Promise<void> {
    if (!connection.isOpen) {
      return;
    }
    const room = this.rooms.get(name) ?? this.open(name);
    room.connections.add(connection);
    const names = this.namesByConnection.get(connection) ?? new Set();
    this.namesByConnection.set(connection, names.add(name));
    await room.subscription.ready;
  }

  leave(name: string, connection: Connection): void {
    this.namesByConnection.get(connection)?.delete(name);
    const room = this.rooms.get(name);
    room?.connections.delete(connection);
    if (room?.connections.size === 0) {
      room.subscription.end();
      this.rooms.delete(name);
    }
  }

  leaveAll(connection: Connection): void {
    this.namesByConnection.get(connection)?.forEach(name => this.leave(name, connection));
  }

  /** Those on this node. */
  connectionsIn(name: string): ReadonlySet<Connection> {
    return this.rooms.get(name)?.connections ?? new Set();
  }

  send(name: string, event: ServerEvent): void {
    this.bus.publish<RoomMessage>(`room:${name}`, {bytes: encodeEvent(event), binary: false});
  }

  /** Passes an audio frame on, unchanged, to everyone in the room but its sender. */
  relay(name: string, bytes: Uint8Array, from: Connection): void {
    this.bus.publish<RoomMessage>(`room:${name}`, {bytes, binary: true, fromConnectionId: from.id});
  }

  private open(name: string): Room {
    const connections = new Set<Connection>();
    const subscription = this.bus.subscribe<RoomMessage>(`room:${name}`, message => {
      for (const connection of connections) {
        if (connection.id !== message.fromConnectionId) {
          connection.write(message.bytes, message.binary);
        }
      }
    });
    const room = {connections, subscription};
    this.rooms.set(name, room);
    return room;
  }
}
