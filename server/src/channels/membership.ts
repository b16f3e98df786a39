import type {CreationAttributes, Transaction} from 'sequelize';

import type {PttChannel} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import {afterCommit} from '../db/transaction';
import type {Services} from '../services';
import type {ChannelRow} from './models';

/** Raised on every node, so that each cuts these people off from the channel's audio at once. */
export const REMOVAL_SIGNAL = 'channelRemoval';

export interface Removal {
  channelId: string;
  employeeIds: string[];
}

/** SQL for the ids of the members of the channel that `channelId` names. */
export function memberIdsSql(channelId: string): string {
  return `to_json(ARRAY(
    SELECT employee_id FROM current_channel_members WHERE channel_id = ${channelId}))`;
}

/** SQL for the fields of a `PttChannel`, from `channels c`. */
export const CHANNEL_COLUMNS = `c.id, c.company_id AS "companyId", c.name, c.kind,
  c.keeps_history AS "keepsHistory", c.conversation_id AS "conversationId",
  ${memberIdsSql('c.id')} AS "memberIds"`;

export async function toChannel(
  {db}: Services,
  {id, companyId, name, kind, keepsHistory, conversationId}: ChannelRow,
  transaction: Transaction,
): Promise<PttChannel> {
  const members = await queryRows<{id: string}>(
    db,
    'SELECT employee_id AS id FROM current_channel_members WHERE channel_id = $id',
    {id},
    transaction,
  );
  const memberIds = members.map(member => member.id);
  return {id, companyId, name, kind, keepsHistory, conversationId, memberIds};
}

/** Tells the members how the channel now stands, once the transaction has committed. */
export async function announceChannel(
  services: Services,
  row: ChannelRow,
  transaction: Transaction,
): Promise<PttChannel> {
  const channel = await toChannel(services, row, transaction);
  afterCommit(transaction, () =>
    services.hub.toEmployees(channel.companyId, channel.memberIds, {
      type: 'channel.changed',
      data: channel,
    }),
  );
  return channel;
}

async function removeMembers(
  {db, hub}: Services,
  {id: channelId, companyId}: ChannelRow,
  employeeIds: string[],
  transaction: Transaction,
): Promise<void> {
  await db.ChannelMember.destroy({where: {channelId, employeeId: employeeIds}, transaction});
  afterCommit(transaction, () => {
    hub.signal<Removal>(companyId, REMOVAL_SIGNAL, {channelId, employeeIds});
    hub.toEmployees(companyId, employeeIds, {type: 'channel.removed', data: {channelId}});
  });
}

/** The channel's row must be locked. */
export async function setMembers(
  services: Services,
  channel: ChannelRow,
  memberIds: readonly string[],
  transaction: Transaction,
): Promise<void> {
  const staying = new Set(memberIds);
  const before = await services.db.ChannelMember.findAll({
    where: {channelId: channel.id},
    transaction,
  });
  const leaving = before.map(member => member.employeeId).filter(id => !staying.has(id));
  if (leaving.length > 0) {
    await removeMembers(services, channel, leaving, transaction);
  }
  const joinedAt = new Date(services.clock.now());
  await services.db.ChannelMember.bulkCreate(
    memberIds.map(employeeId => ({channelId: channel.id, employeeId, joinedAt})),
    {ignoreDuplicates: true, returning: false, transaction},
  );
}

export async function addChannel(
  services: Services,
  {memberIds, ...fields}: CreationAttributes<ChannelRow> & {memberIds: readonly string[]},
  transaction: Transaction,
): Promise<PttChannel> {
  const channel = await services.db.Channel.create(fields, {transaction});
  await services.db.Floor.create({channelId: channel.id}, {transaction});
  await setMembers(services, channel, memberIds, transaction);
  return announceChannel(services, channel, transaction);
}

export async function removeChannel(
  services: Services,
  channel: ChannelRow,
  transaction: Transaction,
): Promise<void> {
  await setMembers(services, channel, [], transaction);
  await channel.destroy({transaction});
}

/** Brings a group chat's channel, if it has one, into line with it. It goes with the last member. */
export async function followGroupChat(
  services: Services,
  chat: {id: string; title: string | null; memberIds: readonly string[]},
  transaction: Transaction,
): Promise<void> {
  const where = {conversationId: chat.id};
  const channel = await services.db.Channel.findOne({where, lock: true, transaction});
  if (!channel) {
    return;
  }
  if (chat.memberIds.length === 0) {
    await removeChannel(services, channel, transaction);
    return;
  }
  await channel.update({name: chat.title ?? channel.name}, {transaction});
  await setMembers(services, channel, chat.memberIds, transaction);
  await announceChannel(services, channel, transaction);
}

async function channelsOf(
  {db}: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<ChannelRow[]> {
  const memberships = await db.ChannelMember.findAll({where: {employeeId}, transaction});
  return db.Channel.findAll({where: {id: memberships.map(each => each.channelId)}, transaction});
}

/** For when an employee has been deactivated or reactivated. */
export async function announceChannelsOf(
  services: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  for (const channel of await channelsOf(services, employeeId, transaction)) {
    await announceChannel(services, channel, transaction);
  }
}

/** Deletes what an employee said and heard, their memberships and their one-to-one channels. */
export async function eraseFromChannels(
  services: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  for (const channel of await channelsOf(services, employeeId, transaction)) {
    if (channel.kind === 'one_to_one') {
      await removeChannel(services, channel, transaction);
    } else {
      await removeMembers(services, channel, [employeeId], transaction);
      await announceChannel(services, channel, transaction);
    }
  }
  await services.db.Transmission.destroy({where: {speakerId: employeeId}, transaction});
  await services.db.Hearing.destroy({where: {employeeId}, transaction});
}
