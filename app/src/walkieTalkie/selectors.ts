import {createSelector} from '@reduxjs/toolkit';

import type {Transmission, TransmissionRef} from '@earshot/protocol';

import {selectMe} from '../redux/accountSlice';
import {selectChannel, selectChannelsById, selectHistory} from '../redux/channelsSlice';
import {selectIsInFront} from '../redux/connectionSlice';
import {selectEmployeeName} from '../redux/directorySlice';
import {selectIsListening} from '../redux/listeningSlice';
import type {RootState} from '../redux/slices';
import {type Playing, selectOpenChannel, selectQueuedIds} from '../redux/talkSlice';

export function selectMyId(state: RootState): string | undefined {
  return selectMe(state)?.employee.id;
}

/** The other person of a one-to-one channel. */
export function selectPeerId(state: RootState, channelId: string): string | undefined {
  const channel = selectChannel(state, channelId);
  return channel?.kind === 'one_to_one'
    ? channel.memberIds.find(id => id !== selectMyId(state))
    : undefined;
}

export function selectChannelTitle(state: RootState, channelId: string): string {
  const peerId = selectPeerId(state, channelId);
  return peerId
    ? selectEmployeeName(state, peerId)
    : (selectChannel(state, channelId)?.name ?? 'Walkie-talkie');
}

/** "Marek Nowak is speaking" */
export function selectVoiceLine(state: RootState, {speakerId, isLive}: Playing): string {
  if (speakerId === selectMyId(state)) {
    return isLive ? 'You are speaking' : 'Replaying your message';
  }
  const name = selectEmployeeName(state, speakerId);
  return isLive ? `${name} is speaking` : `Replaying ${name}`;
}

/** The channel that the person is looking at. */
export function selectAttendedChannelId(state: RootState): string | undefined {
  return selectIsInFront(state) ? selectOpenChannel(state)?.channelId : undefined;
}

/** Oldest first. One that is still playing, or waiting its turn, has not been missed. */
export const selectMissed = createSelector(
  [
    (state: RootState, channelId: string) => selectChannel(state, channelId)?.missed,
    selectQueuedIds,
  ],
  (missed = [], queuedIds): TransmissionRef[] =>
    missed.filter(each => !queuedIds.includes(each.transmissionId)),
);

/** What this person meant to hear or was told in person, and missed. */
export function selectMissedTotal(state: RootState): number {
  return Object.values(selectChannelsById(state))
    .filter(({id, kind}) => kind === 'one_to_one' || selectIsListening(state, id))
    .flatMap(({id}) => selectMissed(state, id)).length;
}

export function selectOwnLast(state: RootState, channelId: string): Transmission | undefined {
  return selectHistory(state, channelId)?.transmissions.find(
    each => each.speakerId === selectMyId(state),
  );
}

/** What Replay last plays: the last thing that someone else said, or failing that one's own. */
export function selectLastToReplay(state: RootState, channelId: string): Transmission | undefined {
  const recorded = selectHistory(state, channelId)?.transmissions.filter(each => each.hasRecording);
  return recorded?.find(each => each.speakerId !== selectMyId(state)) ?? recorded?.[0];
}
