import {createSelector} from '@reduxjs/toolkit';

import type {MemberChannel} from '@earshot/protocol';

import {memberCount} from '../format/people';
import {timeOfDay} from '../format/time';
import {selectChannelsById} from '../redux/channelsSlice';
import {selectIsOnline} from '../redux/connectionSlice';
import {selectListeningIds} from '../redux/listeningSlice';
import type {RootState} from '../redux/slices';
import {selectVoiceLine} from './selectors';

interface ChannelSection {
  title: string;
  data: MemberChannel[];
}

function hasBeenUsed({lastTalkedAt, floor}: MemberChannel): boolean {
  return lastTalkedAt !== null || floor.speakerId !== null;
}

function latestFirst(one: MemberChannel, other: MemberChannel): number {
  return (other.lastTalkedAt ?? '').localeCompare(one.lastTalkedAt ?? '');
}

export const selectChannelSections = createSelector(
  [selectChannelsById, selectListeningIds],
  (byId, listeningIds): ChannelSection[] => {
    const all = Object.values(byId);
    const off = all.filter(({id}) => !listeningIds.includes(id));
    const oneToOne = off.filter(channel => channel.kind === 'one_to_one' && hasBeenUsed(channel));
    return [
      {title: 'Listening', data: all.filter(({id}) => listeningIds.includes(id))},
      {
        title: off.length < all.length ? 'Other channels' : 'Channels',
        data: off.filter(({kind}) => kind === 'channel'),
      },
      {title: 'One to one', data: oneToOne.sort(latestFirst)},
    ].filter(section => section.data.length > 0);
  },
);

/** What the list says under a channel's name. */
export function selectChannelLine(state: RootState, channel: MemberChannel): string {
  const {floor, lastTalkedAt, listenerCount} = channel;
  if (floor.speakerId !== null) {
    const line = selectVoiceLine(state, {...floor, isLive: true});
    return floor.isEmergency ? `Emergency · ${line}` : line;
  }
  if (channel.kind === 'one_to_one') {
    return lastTalkedAt ? `Last talked ${timeOfDay(lastTalkedAt)}` : channel.name;
  }
  if (!selectIsOnline(state)) {
    return memberCount(channel.memberIds.length);
  }
  return listenerCount > 0 ? `${listenerCount} listening` : 'Nobody listening';
}
