import {randomUUID} from 'node:crypto';

import type {ClientEventData, Floor, HeldFloor} from '@earshot/protocol';

import {notFound} from '../refusal';
import type {Services} from '../services';
import {type Connection, encodeEvent} from '../socket/connection';
import type {Signal} from '../socket/hub';
import {newStreamId} from '../socket/streamId';
import {alertMembers} from './alertMembers';
import {roomOf} from './audiences';
import {
  type FloorChange,
  type VersionedFloor,
  findFloor,
  findLongFreeFloors,
  freeExpiredFloors,
  freeFloor,
  renewLeases,
  takeFloor,
} from './floorLease';
import type {Recorder} from './recorder';
import {Turn} from './turn';

type Press = ClientEventData<'ptt.press'>;

/** Runs the turns of this node's speakers, and tells this node's phones of every floor change. */
export class Floors {
  private readonly turnsByChannel = new Map<string, Turn>();
  private readonly latestByChannel = new Map<string, VersionedFloor>();
  private readonly signal: Signal<FloorChange>;

  constructor(
    private readonly services: Services,
    private readonly recorder: Recorder,
  ) {
    this.signal = services.hub.defineSignal('floor', (_companyId, change) =>
      this.applyChange(change),
    );
  }

  /** How the floor stands, for a member. */
  async read({caller}: Connection, channelId: string): Promise<Floor> {
    const found = await findFloor(this.services, caller, channelId);
    if (!found) {
      throw notFound('channel');
    }
    return (this.newerThan(found) ?? found).floor;
  }

  async press(connection: Connection, press: Press): Promise<void> {
    const {channelId, id, isEmergency} = press;
    const held = this.turnOf(connection, channelId)?.floor;
    if (held && (held.isEmergency || !isEmergency)) {
      connection.send({type: 'ptt.granted', data: {channelId, streamId: held.streamId, id}});
      connection.send({type: 'ptt.floor', data: held});
      return;
    }
    // The floor may come free between the refusal and the look at who has it.
    while (!(await this.tryToGrant(connection, press))) {
      const {speakerId} = await this.read(connection, channelId);
      if (speakerId !== null) {
        connection.send({type: 'ptt.busy', data: {channelId, speakerId, id}});
        return;
      }
    }
  }

  /** Does nothing unless this connection holds the floor. */
  async release(connection: Connection, channelId: string, waveform?: number[]): Promise<void> {
    const turn = this.turnOf(connection, channelId);
    if (turn) {
      await this.free(turn, waveform);
    }
  }

  async releaseAll(connection: Connection): Promise<void> {
    const turns = [...this.turnsByChannel.values()].filter(turn => turn.connection === connection);
    await Promise.all(turns.map(turn => this.free(turn)));
  }

  /** Ends the turns that are over, renews the others' leases, and frees what a dead node held. */
  async sweep(): Promise<void> {
    const now = this.services.clock.now();
    const over = [...this.turnsByChannel.values()].filter(turn => turn.deadline <= now);
    await Promise.all(over.map(turn => this.free(turn)));
    if (this.turnsByChannel.size > 0) {
      await renewLeases(this.services, [...this.turnsByChannel.values()]);
    }
    for (const change of await freeExpiredFloors(this.services)) {
      this.signal(change.companyId, change);
    }
  }

  /** A node can fail between freeing a floor and saying so. Phones would then show it busy for good. */
  async resendLostReleases(): Promise<void> {
    const held = [...this.latestByChannel.values()].filter(({floor}) => floor.speakerId !== null);
    if (held.length > 0) {
      const channelIds = held.map(({floor}) => floor.channelId);
      (await findLongFreeFloors(this.services, channelIds)).forEach(change =>
        this.applyChange(change),
      );
    }
  }

  private async tryToGrant(connection: Connection, press: Press): Promise<boolean> {
    const {channelId, id, isEmergency} = press;
    const floor: HeldFloor = {
      channelId,
      speakerId: connection.caller.employeeId,
      streamId: newStreamId(),
      transmissionId: randomUUID(),
      isEmergency,
    };
    const change = await takeFloor(this.services, floor);
    // An emergency can take the floor away before the database has confirmed this grant.
    if (!change || this.newerThan(change)) {
      return false;
    }
    connection.send({type: 'ptt.granted', data: {channelId, streamId: floor.streamId, id}});
    this.signal(change.companyId, change);
    this.begin(new Turn(connection, floor, this.services.clock.now()));
    alertMembers(this.services, connection.caller, change, floor);
    return true;
  }

  private begin(turn: Turn): void {
    const {hub, clock} = this.services;
    const {connection, floor} = turn;
    const room = roomOf(floor.channelId);
    this.turnsByChannel.set(floor.channelId, turn);
    connection.streams.set(floor.streamId, (_frame, bytes) => {
      if (turn.accept(bytes, clock.now())) {
        hub.rooms.relay(room, bytes, connection);
      }
    });
  }

  private end({connection, floor, startedAt, frames}: Turn, waveform: number[] = []): void {
    connection.streams.delete(floor.streamId);
    this.turnsByChannel.delete(floor.channelId);
    this.recorder.keep({...floor, startedAt, frames, waveform});
  }

  private async free(turn: Turn, waveform?: number[]): Promise<void> {
    this.end(turn, waveform);
    const change = await freeFloor(this.services, turn.floor);
    if (change) {
      this.signal(change.companyId, change);
    }
  }

  /** Runs on every node. A change that a newer one overtook is dropped, so phones get them in order. */
  private applyChange({floor, version, companyId, memberIds}: FloorChange): void {
    if (this.newerThan({floor, version})) {
      return;
    }
    this.latestByChannel.set(floor.channelId, {floor, version});
    const displaced = this.turnsByChannel.get(floor.channelId);
    if (displaced) {
      this.end(displaced);
    }
    const bytes = encodeEvent({type: 'ptt.floor', data: floor});
    for (const memberId of memberIds) {
      this.services.hub.connectionsOf(companyId, memberId).forEach(to => to.write(bytes, false));
    }
  }

  private newerThan({floor, version}: VersionedFloor): VersionedFloor | undefined {
    const latest = this.latestByChannel.get(floor.channelId);
    return latest && latest.version > version ? latest : undefined;
  }

  private turnOf(connection: Connection, channelId: string): Turn | undefined {
    const turn = this.turnsByChannel.get(channelId);
    return turn?.connection === connection ? turn : undefined;
  }
}
