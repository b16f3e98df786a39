import {FRAME_MS, type HeldFloor, type NewChannel, type PttChannel} from '@earshot/protocol';

import {type Person, companyOf} from '../../../testing/company';
import type {TestNode} from '../../../testing/testNode';
import type {Reachable, TestSocket} from '../../../testing/testSocket';
import {MIN_KEPT_MS} from '../recorder';

export const WORDS = Buffer.from('Crane three is locked out');
export const FRAMES_SAID = MIN_KEPT_MS / FRAME_MS;

/** One person's connected phone, turned to one channel. */
export class Radio {
  readonly id: string;

  private constructor(
    readonly person: Person,
    readonly socket: TestSocket,
    readonly channelId: string,
  ) {
    this.id = person.id;
  }

  static async connect(person: Person, channelId: string, node?: Reachable): Promise<Radio> {
    return new Radio(person, await person.connect(node), channelId);
  }

  static async listening(person: Person, channelId: string, node?: Reachable): Promise<Radio> {
    const radio = await Radio.connect(person, channelId, node);
    await radio.join();
    return radio;
  }

  turnedTo(channelId: string): Radio {
    return new Radio(this.person, this.socket, channelId);
  }

  join() {
    this.socket.send('ptt.join', {channelId: this.channelId});
    return this.socket.next('ptt.floor');
  }

  async leave() {
    this.socket.send('ptt.leave', {channelId: this.channelId});
    await this.socket.settle();
  }

  press(options: {isEmergency?: boolean; id?: string} = {}) {
    this.socket.send('ptt.press', {channelId: this.channelId, ...options});
  }

  release(waveform?: number[]) {
    this.socket.send('ptt.release', {channelId: this.channelId, waveform});
  }

  async takeFloor(options: {isEmergency?: boolean} = {}): Promise<HeldFloor> {
    this.press(options);
    const {streamId} = await this.socket.next('ptt.granted');
    return (await this.socket.next('ptt.floor', floor => floor.streamId === streamId)) as HeldFloor;
  }

  /** Resolves once the server has dealt with the frames. */
  async speak({streamId}: HeldFloor, frames = FRAMES_SAID) {
    for (let sequence = 0; sequence < frames; sequence++) {
      this.socket.sendFrame({streamId, sequence, payload: WORDS});
    }
    await this.socket.settle();
  }

  /** A whole transmission, which is in the history once this resolves. */
  async transmit(options: {isEmergency?: boolean} = {}): Promise<HeldFloor> {
    const floor = await this.takeFloor(options);
    await this.speak(floor);
    this.release();
    await this.socket.settle();
    return floor;
  }

  async play({transmissionId}: HeldFloor, wasLive: boolean) {
    this.socket.send('ptt.played', {transmissionId, wasLive});
    await this.socket.settle();
  }

  floorFreed() {
    return this.socket.next('ptt.floor', floor => floor.speakerId === null);
  }

  async framesHeard() {
    await this.socket.settle();
    return this.socket.frames.splice(0);
  }

  async history() {
    return (await this.person.get(`/channels/${this.channelId}/transmissions`)).body.transmissions;
  }

  /** The channel as `GET /channels` lists it. */
  async listing() {
    const {channels} = (await this.person.get('/channels')).body;
    return channels.find((channel: PttChannel) => channel.id === this.channelId);
  }
}

export async function addChannelOf(
  admin: Person,
  members: {id: string}[],
  fields: Partial<NewChannel> = {},
): Promise<PttChannel> {
  const memberIds = members.map(member => member.id);
  return (await admin.post('/admin/channels', {name: 'Quay 4', memberIds, ...fields})).body.channel;
}

/** A new company with one channel, to which all of its members are listening. */
export async function channelOf(server: TestNode, size: number, fields: Partial<NewChannel> = {}) {
  const {admin, people} = await companyOf(server, size + 1);
  const [nonMember] = people.splice(size);
  const channel = await addChannelOf(admin, people, fields);
  const members = await Promise.all(people.map(person => Radio.listening(person, channel.id)));
  const change = (body: object) => admin.patch(`/admin/channels/${channel.id}`, body);
  const [ana, ben, cleo, dev] = members as [Radio, Radio, Radio, Radio];
  return {admin, channel, ana, ben, cleo, dev, nonMember: nonMember!, change};
}
